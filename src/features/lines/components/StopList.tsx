import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton, ScalePressable, Text } from '../../../components/ui';
import { sizes, spacing } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textJoin';
import type { Line, RouteStop } from '../types';
import { buildStopLabel, listVehicleFacts } from '../utils/lineLabels';
import { StopRail } from './StopRail';

/** As many as leave the user's stop in view in the collapsed sheet. */
const PRECEDING_STOP_COUNT = 4;

interface StopListProps {
  line: Line;
  stops: RouteStop[];
  onSelectStop: (stop: RouteStop) => void;
}

/** The stops in order. Those far before the user's stop are collapsed at first. */
export function StopList({
  line,
  stops,
  onSelectStop,
}: StopListProps): ReactElement {
  const { t } = useTranslation('lines');
  const [isExpanded, setIsExpanded] = useState(false);
  const earlierCount =
    stops.findIndex(stop => stop.isUserStop) - PRECEDING_STOP_COUNT;
  const hiddenCount = isExpanded || earlierCount < 2 ? 0 : earlierCount;

  return (
    <View>
      {hiddenCount > 0 && (
        <View style={styles.disclosure}>
          <LinkButton
            icon={ChevronsUp}
            label={t('stop.earlier', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
      {stops.map(
        (stop, index) =>
          index >= hiddenCount && (
            <ScalePressable
              key={index}
              accessibilityLabel={buildStopLabel(stop)}
              accessibilityHint={t('stop.hint')}
              onPress={() => onSelectStop(stop)}
              style={styles.row}
            >
              <StopRail
                line={line}
                stop={stop}
                isFirst={index === 0}
                isLast={index === stops.length - 1}
              />
              <StopName stop={stop} />
              <StopTime stop={stop} />
            </ScalePressable>
          ),
      )}
    </View>
  );
}

function StopName({ stop }: { stop: RouteStop }): ReactElement {
  const { t } = useTranslation('lines');
  const { name, timing, isPassed, isUserStop, vehicles } = stop;
  // A trip's banner states the facts of its vehicle.
  const detail = timing
    ? timing.isCancelled && t('stop.skipped')
    : joinDetails(listVehicleFacts(vehicles[0]));

  return (
    <View style={styles.name}>
      <Text
        weight={isUserStop ? 'bold' : undefined}
        color={
          isPassed || timing?.isCancelled ? 'foregroundMuted' : 'foreground'
        }
      >
        {name}
        {isUserStop && (
          <Text variant="secondary" weight="semibold" color="foregroundMuted">
            {` · ${t('stop.userStop')}`}
          </Text>
        )}
      </Text>
      {detail ? (
        <Text variant="caption" color={timing ? 'error' : 'foregroundMuted'}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function StopTime({
  stop: { timing, isPassed, isUserStop },
}: {
  stop: RouteStop;
}): ReactElement | null {
  if (!timing) {
    return null;
  }

  const isRescheduled = timing.delayMin !== 0 && !isPassed;
  const color =
    isPassed || timing.isCancelled ? 'foregroundMuted' : 'foreground';

  return (
    <View style={styles.time}>
      <Text
        variant="label"
        weight={isUserStop ? 'bold' : 'regular'}
        color={isRescheduled ? 'warning' : color}
        isTabular
        isStruckThrough={timing.isCancelled}
      >
        {formatClockTime(timing.departAtMs)}
      </Text>
      {isRescheduled && (
        <Text
          variant="caption"
          color="foregroundMuted"
          isTabular
          isStruckThrough
        >
          {formatClockTime(timing.scheduledAtMs)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disclosure: { alignItems: 'flex-start' },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1, paddingVertical: spacing.xxs },
  time: { alignItems: 'flex-end' },
});
