import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, LabelledGroup, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { lightTheme, spacing } from '../../../theme';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { describeTicket, formatTravellerCount } from '../utils/ticketText';
import type { WalletTicket } from '../wallet/types';

interface TicketHeadlineProps {
  ticket: WalletTicket;
  travellerCount: number;
}

/** What a driver reads first. It sits on the card that is light in both themes. */
export function TicketHeadline({
  ticket,
  travellerCount,
}: TicketHeadlineProps): ReactElement {
  const isLargeText = useIsLargeText();
  const title = formatTravellerCount(travellerCount);
  const details = [
    ticket.productName,
    ticket.trips > 1 && describeTicket(ticket),
  ];

  return (
    <LabelledGroup
      accessibilityLabel={joinPhrases([title, ...details])}
      style={isLargeText ? styles.headlineUnderCode : styles.headline}
    >
      <View style={styles.titleRow}>
        {!isLargeText && (
          <Icon
            icon={travellerCount > 1 ? Users : User}
            color="brand"
            size={28}
          />
        )}
        <Text
          variant={isLargeText ? 'section' : 'screenTitle'}
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      </View>
      <Text
        variant={isLargeText ? 'secondary' : 'body'}
        align="center"
        style={styles.details}
      >
        {joinDetails(details)}
      </Text>
    </LabelledGroup>
  );
}

const { colors } = lightTheme;

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  headlineUnderCode: {
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1, color: colors.foreground },
  details: { color: colors.foregroundSecondary },
});
