import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RealtimeMark } from '../../../components/transit';
import { Badge, Quantity, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import {
  formatClockTime,
  formatDay,
  getDayOffset,
} from '../../../utils/dateFormat';
import { formatDuration } from '../../../utils/quantityFormat';
import { joinDetails } from '../../../utils/textJoin';
import {
  getCountdownMin,
  type UpcomingDeparture,
} from '../utils/departureRules';

interface DepartureTimeProps {
  departure: UpcomingDeparture;
  /** Minutes to a later departure, shown small under this one. */
  followingMin?: number | null;
}

/** A countdown, a clock time, a headway or "Cancelled". */
export function DepartureTime({
  departure,
  followingMin,
}: DepartureTimeProps): ReactElement {
  const { t } = useTranslation(['stops', 'common']);

  if (departure.isCancelled) {
    return (
      <View style={styles.time}>
        <Badge tone="error" label={t('common:realtime.cancelled')} />
        {followingMin ? (
          <Text variant="caption" color="foregroundMuted" isTabular>
            {t('departure.following', { time: formatDuration(followingMin) })}
          </Text>
        ) : null}
      </View>
    );
  }
  if (departure.headwayMin !== null) {
    return <Headway departure={departure} headwayMin={departure.headwayMin} />;
  }
  return <ExactTime departure={departure} followingMin={followingMin} />;
}

function ExactTime({
  departure,
  followingMin,
}: DepartureTimeProps): ReactElement {
  const { t } = useTranslation(['stops', 'common']);
  const { isRealtime, departAtMs } = departure;
  const countdownMin = getCountdownMin(departure);
  const color = isRealtime ? 'success' : 'foreground';

  return (
    <View style={styles.time}>
      <View style={styles.value}>
        {isRealtime && <RealtimeMark />}
        {countdownMin ? (
          <Quantity
            value={countdownMin}
            unit={t('common:duration.minuteUnit')}
            color={color}
          />
        ) : (
          <Quantity
            value={
              countdownMin === 0
                ? t('departure.now')
                : formatClockTime(departAtMs)
            }
            color={color}
          />
        )}
      </View>
      <Caption
        text={joinDetails([
          countdownMin === null && formatOtherDay(departure),
          !isRealtime && t('common:realtime.scheduled'),
          followingMin
            ? t('departure.following', {
                time: countdownMin
                  ? followingMin
                  : formatDuration(followingMin),
              })
            : null,
        ])}
      />
    </View>
  );
}

function Headway({
  departure,
  headwayMin,
}: DepartureTimeProps & { headwayMin: number }): ReactElement {
  const { t } = useTranslation('stops');
  const { line, departAtMs, now } = departure;
  const isCarpool = line.mode === 'carpool';
  const captionDetails =
    departAtMs > now.getTime()
      ? [
          formatOtherDay(departure),
          t('headway.start', { time: formatClockTime(departAtMs) }),
        ]
      : [isCarpool && t('headway.usualWaitCaption')];

  return (
    <View style={styles.time}>
      <Text variant="label" align="right">
        {t(isCarpool ? 'headway.shortWait' : 'headway.shortInterval', {
          headwayMin,
        })}
      </Text>
      <Caption text={joinDetails(captionDetails)} />
    </View>
  );
}

const Caption = memo(({ text }: { text: string }): ReactElement | null => {
  return text ? (
    <Text
      variant="caption"
      color="foregroundMuted"
      align="right"
      style={styles.caption}
    >
      {text}
    </Text>
  ) : null;
});

function formatOtherDay({ departAtMs, now }: UpcomingDeparture): string | null {
  return getDayOffset(departAtMs, now) === 0
    ? null
    : formatDay(departAtMs, now);
}

const styles = StyleSheet.create({
  time: { maxWidth: '100%', alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  caption: { marginTop: -spacing.xxs },
});
