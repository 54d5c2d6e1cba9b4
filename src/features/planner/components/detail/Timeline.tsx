import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText, LabelledGroup, Text } from '../../../../components/ui';
import { sizes, spacing, useTheme } from '../../../../theme';
import { getEndpointName } from '../../../../utils/endpoints';
import { joinDetails } from '../../../../utils/textJoin';
import type { Itinerary, Journey, Leg } from '../../types';
import { listObstacleNotes } from '../../utils/accessibilityNotes';
import {
  getLegColor,
  isAlighting,
  isArrivalKnown,
  isVehicleLeg,
  listNamedLegs,
  omitNegligibleWalks,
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
  const legs = omitNegligibleWalks(listNamedLegs(itinerary, journey));
  const lastLeg = legs[legs.length - 1];
  const { destination } = journey;
  const destinationName = getEndpointName(destination);
  // After an omitted walk, the last row is the stop and the destination is its subtitle.
  const arrivalName = lastLeg.trip ? lastLeg.toName : destinationName;
  const arrivalDetails = joinDetails([
    arrivalName !== destinationName && destinationName,
    destination.kind === 'place' && destination.locality,
  ]);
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
        time={lastLeg.endAt}
        scheduledTime={lastLeg.trip?.scheduledEndAt}
        isTimeVoid={isArrivalVoid}
        name={arrivalName}
        action={lastLeg.trip && 'alight'}
        spokenStatus={isArrivalVoid ? t('summary.arrivalUnknown') : null}
        ringColor={colors.foreground}
        rail="none"
      >
        {arrivalDetails !== '' && (
          <Text variant="secondary" color="foregroundMuted">
            {arrivalDetails}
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
      action={previousLeg?.trip && 'alight'}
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
      action={isAlighting(previousLeg, leg) ? 'alight' : null}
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
