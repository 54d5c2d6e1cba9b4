import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ScalePressable, Text } from '../../../components/ui';
import { getCurrentTimeMs } from '../../../store/clock';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { formatLongDate } from '../../../utils/dateFormat';
import { joinPhrases } from '../../../utils/textJoin';
import { formatActiveTitle, formatUntil } from '../utils/ticketText';
import type { ActiveTicket } from '../utils/walletSummary';
import { CountdownBar, CountdownText } from './Countdown';
import { Wave } from './Wave';

interface ActiveTicketCardProps {
  activation: ActiveTicket;
  /** Shows only the product and the countdown. */
  isCompact?: boolean;
  onPress: (ticketId: string) => void;
}

export function ActiveTicketCard({
  activation,
  isCompact,
  onPress,
}: ActiveTicketCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const { ticket, expiresAtMs } = activation;

  return (
    <ScalePressable
      accessibilityLabel={t('active.cardLabel', {
        name: formatActiveTitle(activation, joinPhrases),
        until: formatUntil(expiresAtMs, getCurrentTimeMs(), formatLongDate),
      })}
      onPress={() => onPress(ticket.id)}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <Wave height="42%" phase={0.45} />
      <Wave height="22%" phase={0.15} />
      {!isCompact && (
        <View style={styles.statusRow}>
          <View style={styles.badge}>
            <Icon icon={Check} color="successFill" size={sizes.inlineIcon} />
            <Text variant="caption" weight="bold" color="successFill">
              {t('active.badge')}
            </Text>
          </View>
          <Text variant="label" weight="medium" color="onFill" isTabular>
            {formatUntil(expiresAtMs, getCurrentTimeMs())}
          </Text>
        </View>
      )}
      <View style={styles.mainRow}>
        <View style={styles.texts}>
          <Text variant={isCompact ? 'secondary' : 'rowTitle'} color="onFill">
            {formatActiveTitle(activation)}
          </Text>
          <CountdownText
            activation={activation}
            variant={isCompact ? 'section' : 'screenTitle'}
          />
        </View>
        <View style={[styles.codeTile, isCompact && styles.compactCodeTile]}>
          <Icon icon={QrCode} color="brand" size={isCompact ? 24 : 32} />
        </View>
      </View>
      {!isCompact && <CountdownBar activation={activation} />}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 18,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.brand,
  },
  compactCard: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.onFill,
  },
  mainRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  codeTile: {
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.onFill,
  },
  compactCodeTile: { padding: spacing.sm },
}));
