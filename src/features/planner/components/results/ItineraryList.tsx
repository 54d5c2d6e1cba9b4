import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import {
  Entrance,
  LinkButton,
  ListCard,
  SectionHeader,
} from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { spacing } from '../../../../theme';
import { formatDay, formatLongDate } from '../../../../utils/dateFormat';
import { joinDetails } from '../../../../utils/textJoin';
import { groupResults, type DayGroup } from '../../utils/resultGroups';
import { ItineraryCard, type ItineraryCardProps } from './ItineraryCard';
import { OtherWayRow } from './OtherWayRow';

interface ItineraryListProps extends Omit<ItineraryCardProps, 'itinerary'> {
  plan: Schemas['TripPlan'];
  onShowPage: (cursor: string) => void;
}

/** Bus and train itineraries under their day, then "Other ways". */
export function ItineraryList({
  plan: { itineraries, earlierCursor, laterCursor },
  onShowPage,
  ...cardProps
}: ItineraryListProps): ReactElement {
  const { t } = useTranslation('planner');
  const now = useCurrentTime(MINUTE_MS);
  const { transitGroups, otherGroups } = groupResults(itineraries, now);
  const isAllToday = [...transitGroups, ...otherGroups].every(
    group => group.dayOffset === 0,
  );
  const earlierAction = earlierCursor
    ? { label: t('results.earlier'), onPress: () => onShowPage(earlierCursor) }
    : undefined;

  function formatGroupDay(group: DayGroup): string {
    return formatDay(group.itineraries[0].departAt, now, formatLongDate);
  }

  // Items are keyed by index, so that a refresh updates them without replaying their entrance.
  return (
    <>
      {transitGroups.map((group, groupIndex) => (
        <Fragment key={groupIndex}>
          <SectionHeader
            title={formatGroupDay(group)}
            action={groupIndex === 0 ? earlierAction : undefined}
          />
          {group.itineraries.map((itinerary, index) => (
            <Entrance key={index} index={index}>
              <ItineraryCard itinerary={itinerary} {...cardProps} />
            </Entrance>
          ))}
        </Fragment>
      ))}
      {transitGroups.length > 0 && laterCursor && (
        <View style={styles.laterLink}>
          <LinkButton
            label={t('results.later')}
            onPress={() => onShowPage(laterCursor)}
          />
        </View>
      )}
      {otherGroups.map((group, groupIndex) => (
        <Fragment key={groupIndex}>
          <SectionHeader
            title={joinDetails([
              transitGroups.length > 0 && t('results.otherWays'),
              (!isAllToday || transitGroups.length === 0) &&
                formatGroupDay(group),
            ])}
          />
          <ListCard>
            {group.itineraries.map((itinerary, index) => (
              <OtherWayRow key={index} itinerary={itinerary} {...cardProps} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  laterLink: {
    alignSelf: 'flex-end',
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
  },
});
