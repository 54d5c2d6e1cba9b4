import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegion } from '../../../../api/region';
import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/ui';
import { moment } from '../../../../i18n/moment';
import { getDayOffset, type Instant } from '../../../../utils/dateFormat';

interface CoverageBannersProps {
  plan: Schemas['TripPlan'];
  searchTime: Instant;
}

/** Explains what a search could not include: failing feeds, and dates after the timetable's end. */
export function CoverageBanners({
  plan: { itineraries, unavailableModes },
  searchTime,
}: CoverageBannersProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const lastServiceDate = useRegion().data?.lastServiceDate;
  const modes = unavailableModes
    .map(mode => t(`common:modes.${mode}`))
    .join(', ');

  return (
    <>
      {itineraries.some(itinerary => itinerary.isRealtimeUnavailable) && (
        <Banner variant="warning" message={t('realtime.unavailable')} />
      )}
      {unavailableModes.length > 0 && (
        <Banner
          variant="warning"
          message={t('results.unavailableModes', { modes })}
        />
      )}
      {lastServiceDate && getDayOffset(searchTime, lastServiceDate) > 0 && (
        <Banner
          variant="info"
          message={t('results.afterTimetable', {
            date: moment(lastServiceDate).format('D MMMM YYYY'),
          })}
        />
      )}
    </>
  );
}
