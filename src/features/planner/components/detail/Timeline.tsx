import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText, LabelledGroup, Text } from '../../../../components/ui';
import { sizes, spacing, useTheme } from '../../../../theme';
import { getEndpointName } from '../../../../utils/endpoints';
import type { Itinerary, Journey, Leg } from '../../types';
import { listObstacleNotes } from '../../utils/accessibilityNotes';
import {
  getLegColor,
  isArrivalKnown,
  isVehicleLeg,
  listNamedLegs,
} from '../../utils/legs';
import { describeTransfer } from '../../utils/legText';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import { NoteList } from '../NoteList';
import { LegDisclosure } from './LegDisclosure';
import { TimelineRow } from './TimelineRow';
import { VehicleLeg, type VehicleLegProps } from './VehicleLeg';

export interface TimelineProps extends Omit<
  VehicleLegProps,
  'leg' | 'nextLeg'
> {
  itinerary: Itinerary;
  journey: Journey;
}

export function Timeline({
  itinerary,
  journey,
  ...vehicleLegProps
}: TimelineProps): ReactElement {
  const { t } = useTranslation('planner');
  const { colors } = useTheme();
  const legs = listNamedLegs(itinerary, journey);
  const { destination } = journey;
  const isArrivalVoid = !isArrivalKnown(itinerary);

  return (
    <View>
      {legs.map((leg, legIndex) => {
        const previousLeg: Leg | undefined = legs[legIndex - 1];

        if (!isVehicleLeg(leg)) {
          return <WalkLeg key={legIndex} leg={leg} previousLeg={previousLeg} />;
        }

        return (
          <Fragment key={legIndex}>
            {previousLeg && isVehicleLeg(previousLeg) && (
              <Transfer previousLeg={previousLeg} leg={leg} />
            )}
            <VehicleLeg
              leg={leg}
              nextLeg={legs[legIndex + 1]}
              {...vehicleLegProps}
            />
          </Fragment>
        );
      })}
      <TimelineRow
        time={itinerary.arriveAt}
        scheduledTime={legs[legs.length - 1].trip?.scheduledEndAt}
        isTimeVoid={isArrivalVoid}
        name={getEndpointName(destination)}
        spokenStatus={isArrivalVoid ? t('summary.arrivalUnknown') : null}
        ringColor={colors.foreground}
        rail="none"
      >
        {destination.kind === 'place' && destination.locality !== null && (
          <Text variant="secondary" color="foregroundMuted">
            {destination.locality}
          </Text>
        )}
      </TimelineRow>
    </View>
  );
}

/** Its first point is the origin, or the arrival of `previousLeg`. */
function WalkLeg({
  leg,
  previousLeg,
}: {
  leg: Leg;
  previousLeg?: Leg;
}): ReactElement {
  const theme = useTheme();
  const spokenObstacleNote = listObstacleNotes(leg, SPOKEN).at(0);

  return (
    <TimelineRow
      time={previousLeg?.endAt ?? leg.startAt}
      scheduledTime={previousLeg?.trip?.scheduledEndAt}
      name={leg.fromName}
      ringColor={
        previousLeg ? getLegColor(previousLeg, theme) : theme.colors.accent
      }
      rail="dotted"
    >
      {spokenObstacleNote && (
        <LabelledGroup
          accessibilityLabel={spokenObstacleNote.text}
          style={styles.obstacles}
        >
          <NoteList notes={listObstacleNotes(leg, VISIBLE)} />
        </LabelledGroup>
      )}
      <LegDisclosure leg={leg} />
    </TimelineRow>
  );
}

/** The arrival of `previousLeg` where `leg` starts with no walk between them. */
function Transfer({
  leg,
  previousLeg,
}: {
  leg: Leg;
  previousLeg: Leg;
}): ReactElement {
  const theme = useTheme();

  return (
    <TimelineRow
      time={previousLeg.endAt}
      scheduledTime={previousLeg.trip?.scheduledEndAt}
      name={previousLeg.toName}
      ringColor={getLegColor(previousLeg, theme)}
      rail={leg.trip?.staysAboard ? 'solid' : 'dotted'}
    >
      <LabelledGroup
        accessibilityLabel={describeTransfer(previousLeg, leg, SPOKEN)}
        style={styles.transfer}
      >
        <IconText
          icon={leg.trip?.staysAboard ? Armchair : Clock}
          text={describeTransfer(previousLeg, leg, VISIBLE)}
        />
      </LabelledGroup>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  obstacles: { marginTop: spacing.sm },
  transfer: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
