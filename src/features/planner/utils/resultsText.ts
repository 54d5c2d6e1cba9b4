import { categorizeError } from '../../../components/ui';
import { i18n } from '../../../i18n';
import { formatClockTime } from '../../../utils/dateFormat';
import type { ResultsState } from '../types';
import { t } from './translate';

/** Why a favourite on Plan has no itinerary to show, in a few words. */
export function describeMissingResults(state: ResultsState): string {
  switch (state.status) {
    case 'searching':
      return t('results.searching');
    case 'samePlace':
      return t('journeys.here');
    case 'outsideServiceArea':
      return t('results.outside.title');
    case 'locationUnavailable':
      return t('location.title');
    case 'error':
      return describeError(state.error);
    case 'success':
      if (state.refreshError) {
        return describeError(state.refreshError);
      }
      return state.plan.earliestArriveAt
        ? t('journeys.tooLate', {
            time: formatClockTime(state.plan.earliestArriveAt),
          })
        : t('journeys.noTrip');
  }
}

function describeError(error: Error): string {
  return i18n.t(`errors.${categorizeError(error)}.title`);
}
