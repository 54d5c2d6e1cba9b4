import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import {
  formatClockTime,
  formatDay,
  getDayOffset,
} from '../../../../utils/dateFormat';
import { joinPhrases } from '../../../../utils/textJoin';
import type { Itinerary } from '../../types';
import { listRemainingRuns, type OtherRun } from '../../utils/resultGroups';
import { SPOKEN, VISIBLE, type TextFormat } from '../../utils/translate';

interface OtherRunsProps {
  itinerary: Itinerary;
  now: Date;
  onOpenRun: (itineraryId: string) => void;
}

/** "then 08:13 08:23", or "or 07:50 08:00" for the earlier runs of an arrive-by search. Each time is a button. */
export function OtherRuns({
  itinerary,
  now,
  onOpenRun,
}: OtherRunsProps): ReactElement | null {
  const { t } = useTranslation('planner');
  const runs = listRemainingRuns(itinerary, now);

  if (runs.length === 0) {
    return null;
  }

  const isLater = Date.parse(runs[0].departAt) > Date.parse(itinerary.departAt);

  function formatDeparture({ departAt }: OtherRun, format: TextFormat): string {
    return joinPhrases([
      getDayOffset(departAt, itinerary.departAt) !== 0 &&
        formatDay(departAt, now, format.formatDate),
      formatClockTime(departAt),
    ]);
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="label" weight="regular">
        {t(isLater ? 'runs.later' : 'runs.earlier')}
      </Text>
      {runs.map(run => (
        <LinkButton
          key={run.id}
          label={formatDeparture(run, VISIBLE)}
          accessibilityLabel={t('runs.label', {
            departure: formatDeparture(run, SPOKEN),
            arrival: formatClockTime(run.arriveAt),
          })}
          onPress={() => onOpenRun(run.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    // Takes the bottom padding of the card or row above it.
    marginTop: -10,
    paddingHorizontal: spacing.lg,
  },
});
