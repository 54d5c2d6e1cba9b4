import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../../api/errors';
import {
  Banner,
  getErrorVariant,
  LinkButton,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../../components/ui';
import { radius, spacing } from '../../../theme';
import { getLegName, VISIBLE } from '../../planner';
import type { AlternativesState, GuidanceSnapshot, Itinerary } from '../types';
import { describeAlternativeOrigin } from '../utils/alternativeText';
import { formatTimes } from '../utils/boardingText';
import { getLeadingProblem } from '../utils/instructionText';
import { findNextVehicleLegIndex } from '../utils/legProgress';
import { describeProblem } from '../utils/problemText';
import { AlternativeCard } from './AlternativeCard';

const CARD_HEIGHT = 104;

export interface AlternativesProps {
  snapshot: GuidanceSnapshot;
  alternatives: AlternativesState;
  /** The departures after that of the next vehicle. */
  followingTimesMs: number[];
  onSwitch: (alternative: Itinerary) => void;
  onRetry: () => void;
  onPlanAgain: () => void;
  onKeepTrip: () => void;
}

export function Alternatives(props: AlternativesProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { snapshot } = props;
  const { problem } = snapshot.status;
  // The banner gives way to the instruction to get off, so the reason is stated here.
  const hiddenProblem =
    problem &&
    !getLeadingProblem(snapshot) &&
    describeProblem(problem, snapshot, VISIBLE);
  const { title, detail } = describeAlternativeOrigin(snapshot);

  return (
    <>
      {hiddenProblem && (
        <Banner
          variant="warning"
          message={hiddenProblem.title}
          detail={hiddenProblem.detail}
        />
      )}
      <View>
        <Text variant="sheetTitle" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {detail !== '' && (
          <Text variant="secondary" color="foregroundMuted">
            {detail}
          </Text>
        )}
      </View>
      <Results {...props} />
      <View style={styles.links}>
        <LinkButton label={t('alternatives.keep')} onPress={props.onKeepTrip} />
        <LinkButton
          label={t('alternatives.more')}
          onPress={props.onPlanAgain}
        />
      </View>
    </>
  );
}

function Results({
  snapshot,
  alternatives,
  followingTimesMs,
  onSwitch,
  onRetry,
}: AlternativesProps): ReactElement | ReactElement[] {
  const { t } = useTranslation(['guidance', 'common']);

  function describeFollowing(): string | undefined {
    const legIndex = findNextVehicleLegIndex(snapshot);

    if (legIndex === null || followingTimesMs.length === 0) {
      return undefined;
    }

    const leg = snapshot.legs[legIndex];
    return t('alternatives.following', {
      name: getLegName(leg),
      stop: leg.fromName,
      times: formatTimes(followingTimesMs),
    });
  }

  if (alternatives.status === 'searching') {
    return (
      <Skeleton accessibilityLabel={t('alternatives.searching')}>
        <View style={styles.skeleton}>
          <SkeletonBlock height={CARD_HEIGHT} borderRadius={radius.card} />
          <SkeletonBlock height={CARD_HEIGHT} borderRadius={radius.card} />
        </View>
      </Skeleton>
    );
  }
  if (alternatives.status === 'error') {
    const { error } = alternatives;
    return (
      <Banner
        variant={getErrorVariant(error)}
        message={t(
          isConnectionError(error)
            ? 'alternatives.offline'
            : 'alternatives.failed',
        )}
        detail={describeFollowing()}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    );
  }
  if (alternatives.itineraries.length === 0) {
    return (
      <Banner
        variant="info"
        message={t('alternatives.none')}
        detail={describeFollowing()}
      />
    );
  }
  return alternatives.itineraries.map((alternative, index) => (
    <AlternativeCard
      key={alternative.id}
      alternative={alternative}
      snapshot={snapshot}
      isSuggested={index === 0}
      onPress={() => onSwitch(alternative)}
    />
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
