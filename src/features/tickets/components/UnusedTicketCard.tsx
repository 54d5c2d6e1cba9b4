import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, RowContent, Text } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../theme';
import { getTripsLeft } from '../utils/ticketState';
import {
  buildGroupLabel,
  describeTicket,
  formatGroupTitle,
} from '../utils/ticketText';
import type { TicketGroup } from '../utils/walletSummary';
import type { WalletTicket } from '../wallet/types';
import { Perforation } from './Perforation';
import { PRODUCT_ICONS } from './productIcons';

const NOTCH_RADIUS = 8;
const MAX_METER_TRIP_COUNT = 20;

interface UnusedTicketCardProps {
  group: TicketGroup;
  onPress: (ticketId: string) => void;
}

export function UnusedTicketCard({
  group,
  onPress,
}: UnusedTicketCardProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const { ticket } = group;
  const actionLabel = t(group.active ? 'wallet.show' : 'wallet.validate');

  return (
    <Card
      hasPadding={false}
      accessibilityLabel={`${actionLabel}: ${buildGroupLabel(group)}`}
      onPress={() => onPress(ticket.id)}
      style={!isStacked && styles.row}
    >
      <View style={[styles.details, !isStacked && styles.detailsInRow]}>
        <RowContent
          icon={PRODUCT_ICONS[ticket.productType]}
          tone="accent"
          title={formatGroupTitle(group)}
          subtitle={describeTicket(ticket)}
        >
          <TripMeter ticket={ticket} />
        </RowContent>
      </View>
      {isStacked ? (
        <Perforation color={colors.divider} />
      ) : (
        <View style={styles.separator}>
          <View style={styles.notch} />
          <Perforation isVertical color={colors.divider} />
          <View style={[styles.notch, styles.bottomNotch]} />
        </View>
      )}
      <View style={styles.action}>
        <Text variant="label" color="accent">
          {actionLabel}
        </Text>
      </View>
    </Card>
  );
}

function TripMeter({ ticket }: { ticket: WalletTicket }): ReactElement | null {
  const styles = useStyles();
  if (ticket.trips === 1 || ticket.trips > MAX_METER_TRIP_COUNT) {
    return null;
  }

  return (
    <View style={styles.meter}>
      {Array.from({ length: ticket.trips }, (_, tripIndex) => (
        <View
          key={tripIndex}
          style={[
            styles.trip,
            tripIndex < getTripsLeft(ticket) && styles.unusedTrip,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  details: { minHeight: 82, justifyContent: 'center' },
  detailsInRow: { flex: 1 },
  // The negative margins lay the notches over the card's border.
  separator: {
    alignItems: 'center',
    marginVertical: -1,
    marginHorizontal: -NOTCH_RADIUS,
  },
  notch: {
    width: 2 * NOTCH_RADIUS,
    height: NOTCH_RADIUS + 1,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    borderBottomLeftRadius: NOTCH_RADIUS,
    borderBottomRightRadius: NOTCH_RADIUS,
    backgroundColor: colors.screenBackground,
  },
  bottomNotch: { transform: [{ scaleY: -1 }] },
  action: {
    minWidth: 90,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  meter: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  trip: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  unusedTrip: { backgroundColor: colors.accent },
}));
