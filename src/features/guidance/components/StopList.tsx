import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LabelledGroup, Text } from '../../../components/ui';
import { createThemedStyles, radius, spacing, useTheme } from '../../../theme';
import { formatClockTime } from '../../../utils/dateFormat';
import { areDeeplyEqual } from '../../../utils/deepEquality';
import { joinPhrases } from '../../../utils/textJoin';
import { getLegColor, getLegName } from '../../planner';
import type { GuidanceSnapshot, Leg, OnBoardPhase } from '../types';
import { listRemainingStops, type StopEntry } from '../utils/legProgress';

const RAIL_COLUMN_WIDTH = 24;

interface StopListProps {
  snapshot: GuidanceSnapshot;
  phase: OnBoardPhase;
}

// The list renders at every fix, which seldom changes a row.
const MemoizedStopRow = memo(StopRow, areDeeplyEqual);

export function StopList({ snapshot, phase }: StopListProps): ReactElement {
  const { legs } = snapshot;
  const stops = listRemainingStops(snapshot, phase);

  return (
    <View>
      {stops.map((stop, index) => {
        const nextStop = stops.at(index + 1);

        return (
          <MemoizedStopRow
            key={index}
            stop={stop}
            incomingLeg={index > 0 ? legs[stop.legIndex] : undefined}
            outgoingLeg={nextStop && legs[nextStop.legIndex]}
          />
        );
      })}
    </View>
  );
}

interface StopRowProps {
  stop: StopEntry;
  incomingLeg?: Leg;
  outgoingLeg?: Leg;
}

function StopRow({
  stop,
  incomingLeg,
  outgoingLeg,
}: StopRowProps): ReactElement {
  const { t } = useTranslation(['guidance', 'planner']);
  const theme = useTheme();
  const styles = useStyles();
  const { state } = stop;
  const isAlighting = state === 'alighting';
  const name = isAlighting
    ? t('onBoard.getOffAt', { name: stop.name })
    : stop.name;
  const time =
    state === 'notServed'
      ? t('planner:leg.stopNotServed')
      : formatClockTime(stop.timeMs);
  const continuation =
    incomingLeg &&
    outgoingLeg &&
    incomingLeg !== outgoingLeg &&
    t('planner:leg.staysAboard', { name: getLegName(outgoingLeg) });
  const [incomingColor, outgoingColor] = [incomingLeg, outgoingLeg].map(
    leg => leg && getLegColor(leg, theme),
  );
  const textProps = {
    weight: isAlighting ? 'bold' : 'regular',
    color: state === 'ahead' || isAlighting ? 'foreground' : 'foregroundMuted',
  } as const;

  return (
    <LabelledGroup
      accessibilityLabel={joinPhrases([
        name,
        state === 'passed' ? t('onBoard.passed') : time,
        continuation,
      ])}
      style={styles.row}
    >
      <View style={[styles.railColumn, state === 'passed' && styles.faded]}>
        <View style={[styles.rail, { backgroundColor: incomingColor }]} />
        <View style={[styles.rail, { backgroundColor: outgoingColor }]} />
        <View
          style={[
            styles.ring,
            isAlighting && styles.alightingRing,
            { borderColor: incomingColor ?? outgoingColor },
          ]}
        />
      </View>
      <View style={styles.name}>
        <Text isStruckThrough={state === 'notServed'} {...textProps}>
          {name}
        </Text>
        {continuation && (
          <Text variant="secondary" color="foregroundSecondary">
            {continuation}
          </Text>
        )}
      </View>
      <Text variant="label" isTabular {...textProps}>
        {time}
      </Text>
    </LabelledGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  railColumn: {
    width: RAIL_COLUMN_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.4 },
  rail: { flex: 1, width: 6 },
  ring: {
    position: 'absolute',
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
  },
  alightingRing: { width: 22, height: 22, borderWidth: 5 },
  name: { flex: 1, paddingVertical: 6 },
}));
