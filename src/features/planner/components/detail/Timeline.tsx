import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText, LabelledGroup, Text } from '../../../../components/ui';
import { sizes, spacing, useTheme } from '../../../../theme';
import { getEndpointName } from '../../../../utils/endpoints';
import type { Itinerary, Journey, Leg } from '../../types';
import { getLegColor, isVehicleLeg, listNamedLegs } from '../../utils/legs';
import { describeTransfer } from '../../utils/legText';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import { LegDisclosure } from './LegDisclosure';
import { TimelineRow } from './TimelineRow';
import { VehicleLeg, type VehicleLegProps } from './VehicleLeg';

export interface TimelineProps extends Omit<VehicleLegProps, 'leg'> {
  itinerary: Itinerary;
  journey: Journey;
}

export function Timeline({
  itinerary,
  journey,
  ...vehicleLegProps
}: TimelineProps): ReactElement {
  const { colors } = useTheme();
  const legs = listNamedLegs(itinerary, journey);
  const { destination } = journey;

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
            <VehicleLeg leg={leg} {...vehicleLegProps} />
          </Fragment>
        );
      })}
      <TimelineRow
        time={itinerary.arriveAt}
        scheduledTime={legs[legs.length - 1].trip?.scheduledEndAt}
        name={getEndpointName(destination)}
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
  transfer: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
