import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WaveDisc } from '../../../components/illustrations/WaveDisc';
import { Card, Text } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { radius, spacing, useTheme } from '../../../theme';
import { describeTicket } from '../utils/ticketText';
import type { WalletTicket } from '../wallet/types';
import { PRODUCT_ICONS } from './productIcons';
import { ValidityPeriod } from './ValidityPeriod';

interface TicketSummaryCardProps {
  ticket: WalletTicket;
  /** Set for an expired ticket. Without it, the card shows the period of a validation made now. */
  activatedAtMs?: number;
}

export function TicketSummaryCard({
  ticket,
  activatedAtMs,
}: TicketSummaryCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const nowMs = useCurrentTime(MINUTE_MS).getTime();
  const startMs = activatedAtMs ?? nowMs;

  return (
    <Card hasPadding={false} style={styles.card}>
      <View style={styles.product}>
        <WaveDisc
          icon={PRODUCT_ICONS[ticket.productType]}
          tone={activatedAtMs ? 'neutral' : 'accent'}
        />
        <Text
          role="heading"
          variant="sheetTitle"
          align="center"
          style={styles.name}
        >
          {ticket.productName}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {describeTicket(ticket)}
        </Text>
      </View>
      <ValidityPeriod
        startLabel={t(
          activatedAtMs ? 'active.validatedAt' : 'validation.startsAt',
        )}
        startMs={startMs}
        endMs={startMs + ticket.validityMin * MINUTE_MS}
        ticketId={ticket.id}
        colors={colors}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.hero },
  product: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  name: { marginTop: spacing.lg },
});
