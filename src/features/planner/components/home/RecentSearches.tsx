import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { formatDayAndTime } from '../../../../utils/dateFormat';
import { getEndpointName } from '../../../../utils/endpoints';
import type { Journey, OpenedTrip, ViewedTrip } from '../../types';

interface RecentSearchesProps {
  searches: Journey[];
  viewedTrips: ViewedTrip[];
  onOpenTrip: (trip: OpenedTrip) => void;
  onSelect: (journey: Journey) => void;
  onClear: () => void;
}

export function RecentSearches({
  searches,
  viewedTrips,
  onOpenTrip,
  onSelect,
  onClear,
}: RecentSearchesProps): ReactElement {
  const { t } = useTranslation('planner');
  const now = useCurrentTime(MINUTE_MS);

  function getSubtitle({ origin, destination }: Journey): string | null {
    if (origin.kind === 'place') {
      return t('recent.from', { name: origin.name });
    }
    return destination.kind === 'place' ? destination.locality : null;
  }

  return (
    <>
      <SectionHeader
        title={t('recent.title')}
        action={{
          label: t('recent.clear'),
          accessibilityLabel: t('recent.clearLabel'),
          onPress: onClear,
        }}
      />
      <ListCard>
        {viewedTrips.map(({ trip, itinerary }) => (
          <ListRow
            key={trip.itineraryId}
            icon={Route}
            title={t('recent.viewedTrip', {
              name: getEndpointName(trip.destination),
            })}
            subtitle={t('recent.viewedDeparture', {
              time: formatDayAndTime(itinerary.departAt, now),
            })}
            onPress={() => onOpenTrip(trip)}
          />
        ))}
        {searches.map((search, searchIndex) => (
          <ListRow
            key={searchIndex}
            icon={RotateCcwClock}
            title={getEndpointName(search.destination)}
            subtitle={getSubtitle(search)}
            onPress={() => onSelect(search)}
          />
        ))}
      </ListCard>
    </>
  );
}
