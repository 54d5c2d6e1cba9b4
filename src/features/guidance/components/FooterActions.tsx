import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { Itinerary } from '../types';
import { describeSwitch } from '../utils/alternativeText';
import type { TicketAction } from '../utils/ticketActions';

interface FooterActionsProps {
  ticketActions: TicketAction[];
  suggestion: Itinerary | undefined;
  onSwitch: (alternative: Itinerary) => void;
}

/** A suggested alternative is the main action, and the ticket stays one tap away beside it. */
export function FooterActions({
  ticketActions,
  suggestion,
  onSwitch,
}: FooterActionsProps): ReactElement {
  if (suggestion) {
    const ticketAction = ticketActions.at(0);

    return (
      <View style={styles.row}>
        {ticketAction && <IconButton variant="tinted" {...ticketAction} />}
        <Button
          icon={Navigation}
          label={describeSwitch(suggestion)}
          style={styles.mainButton}
          onPress={() => onSwitch(suggestion)}
        />
      </View>
    );
  }

  return (
    <>
      {ticketActions.map(({ isRequired, ...action }, index) => (
        <Button
          key={index}
          variant={isRequired && index === 0 ? 'filled' : 'tinted'}
          {...action}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainButton: { flex: 1 },
});
