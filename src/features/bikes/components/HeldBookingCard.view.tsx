import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Icon, ScalePressable, Text } from '../../../components/ui';
import { MINUTE_MS } from '../../../constants/time';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createThemedStyles, radius, sizes, spacing } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import { formatDuration } from '../../../utils/quantityFormat';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { useRemainingHoldMs } from '../hooks/useRemainingHoldMs';

interface HeldBookingCardViewProps {
  booking: Schemas['BikeBooking'];
  onPress: () => void;
}

export function HeldBookingCardView({
  booking,
  onPress,
}: HeldBookingCardViewProps): ReactElement {
  const { t } = useTranslation('bikes');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const details = [
    booking.station.name,
    t('held.until', { time: formatClockTime(booking.holdUntil) }),
  ];

  return (
    <ScalePressable
      accessibilityLabel={joinPhrases([t('held.title'), ...details])}
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={styles.icon}>
        <Icon icon={Bike} color="onFill" size={26} />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle" color="onFill">
          {t('held.title')}
        </Text>
        <Text variant="secondary" color="onFill">
          {joinDetails(details)}
        </Text>
        {isLargeText && <HoldCountdown booking={booking} />}
      </View>
      {!isLargeText && <HoldCountdown booking={booking} />}
    </ScalePressable>
  );
}

/** In minutes, because "13:00" beside "until 08:25" would read as a clock time. */
function HoldCountdown({
  booking,
}: {
  booking: Schemas['BikeBooking'];
}): ReactElement {
  const remainingMs = useRemainingHoldMs(booking);

  return (
    <Text variant="section" color="onFill" isTabular>
      {formatDuration(Math.ceil(remainingMs / MINUTE_MS))}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.bikeFill,
  },
  icon: {
    width: sizes.iconTile,
    alignItems: 'center',
    marginRight: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
