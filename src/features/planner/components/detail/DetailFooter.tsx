import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Navigation from 'lucide-react-native/icons/navigation';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { radius, spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import type { TripAction } from '../../utils/tripActions';
import {
  listTicketActions,
  TicketNotes,
  type TicketActionsProps,
} from './TicketActions';
import type { ReminderProps } from './TripChips';

export interface DetailFooterProps extends TicketActionsProps, ReminderProps {
  mainAction: TripAction;
  isReplanning: boolean;
  onGo: () => void;
  onPlanAgain: () => void;
}

/** The main action, with the ticket actions beside or above it. */
export function DetailFooter({
  mainAction,
  isReplanning,
  reminderAtMs,
  onGo,
  onPlanAgain,
  onReminderChange,
  ...ticketProps
}: DetailFooterProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const isLargeText = useIsLargeText();
  const ticketActions = listTicketActions(ticketProps, useCurrency());
  const isGuidanceAction = mainAction === 'go' || mainAction === 'resume';
  // The other main actions have labels that are too long to share a row.
  const inlineAction =
    isGuidanceAction && !isLargeText ? ticketActions.at(-1) : undefined;

  function renderMainButton(): ReactElement {
    switch (mainAction) {
      case 'go':
      case 'resume':
        return (
          <Button
            icon={Navigation}
            label={t(`actions.${mainAction}`)}
            style={inlineAction && styles.goButton}
            onPress={onGo}
          />
        );
      case 'planAgain':
        return (
          <Button
            icon={RotateCw}
            label={t('warnings.planAgain')}
            isLoading={isReplanning}
            onPress={onPlanAgain}
          />
        );
      case 'remind':
        return reminderAtMs === null ? (
          <Button
            icon={Bell}
            label={t('common:reminder.label')}
            onPress={() => onReminderChange(true)}
          />
        ) : (
          <Button
            variant="tinted"
            icon={BellOff}
            label={t('reminder.cancel', {
              time: formatClockTime(reminderAtMs),
            })}
            onPress={() => onReminderChange(false)}
          />
        );
    }
  }

  return (
    <>
      <TicketNotes {...ticketProps} />
      {ticketActions
        .filter(action => action !== inlineAction)
        .map(action => (
          <Button key={action.label} isCompact variant="tinted" {...action} />
        ))}
      <View style={inlineAction && styles.row}>
        {inlineAction && (
          <Button
            isCompact
            variant="tinted"
            style={styles.ticketButton}
            {...inlineAction}
          />
        )}
        {renderMainButton()}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  ticketButton: { flex: 1, borderRadius: radius.card },
  goButton: { minWidth: '32%' },
});
