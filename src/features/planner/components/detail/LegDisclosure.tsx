import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Entrance,
  Icon,
  LabelledGroup,
  ScalePressable,
  Text,
} from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { sizes, spacing } from '../../../../theme';
import { joinPhrases } from '../../../../utils/textJoin';
import type { Leg } from '../../types';
import { describeLegFare } from '../../utils/fares';
import { isOwnBikeLeg, isVehicleLeg } from '../../utils/legs';
import { describeLegLength } from '../../utils/legText';
import { SPOKEN, VISIBLE } from '../../utils/translate';
import { IntermediateStopRow, StepRow } from './LegDetailRows';

/** A leg's length and price. It expands to the stops or the directions, when there are any. */
export function LegDisclosure({ leg }: { leg: Leg }): ReactElement {
  const currency = useCurrency();
  const [isExpanded, setIsExpanded] = useState(false);
  const stops = leg.trip?.intermediateStops ?? [];
  const isExpandable = stops.length + leg.steps.length > 0;
  const fare =
    isVehicleLeg(leg) && !isOwnBikeLeg(leg)
      ? describeLegFare(leg, currency)
      : null;
  const accessibilityLabel = joinPhrases([
    describeLegLength(leg, SPOKEN),
    fare,
  ]);

  const summary = (
    <>
      <View style={styles.length}>
        {!isVehicleLeg(leg) && (
          <Icon
            icon={Footprints}
            color="foregroundMuted"
            size={sizes.inlineIcon}
          />
        )}
        <Text
          variant="secondary"
          color="foregroundMuted"
          style={styles.lengthText}
        >
          {describeLegLength(leg, VISIBLE)}
        </Text>
        {isExpandable && (
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="foregroundMuted"
            size={sizes.smallIcon}
          />
        )}
      </View>
      {fare && (
        <Text
          variant="secondary"
          weight="semibold"
          color="foregroundSecondary"
          isTabular
        >
          {fare}
        </Text>
      )}
    </>
  );

  if (!isExpandable) {
    return (
      <LabelledGroup
        accessibilityLabel={accessibilityLabel}
        style={styles.summary}
      >
        {summary}
      </LabelledGroup>
    );
  }

  return (
    <>
      <ScalePressable
        accessibilityLabel={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {summary}
      </ScalePressable>
      {isExpanded && (
        <Entrance style={styles.details}>
          {stops.map((stop, stopIndex) => (
            <IntermediateStopRow key={stopIndex} stop={stop} />
          ))}
          {leg.steps.map((step, stepIndex) => (
            <StepRow key={stepIndex} step={step} />
          ))}
        </Entrance>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  length: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  lengthText: { flexShrink: 1 },
  details: { gap: 10, paddingBottom: 20 },
});
