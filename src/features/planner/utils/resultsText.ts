import { categorizeError } from '../../../components/ui';
import { i18n } from '../../../i18n';
import type { ResultsState } from '../types';
import { t } from './translate';

/** Why a search has no itinerary to show, in a few words. */
export function describeMissingResults(state: ResultsState): string {
  switch (state.status) {
    case 'searching':
      return t('results.searching');
    case 'samePlace':
      return t('results.samePlace.title');
    case 'outsideServiceArea':
      return t('results.outside.title');
    case 'locationUnavailable':
      return t('location.title');
    case 'error':
      return describeError(state.error);
    case 'success':
      return state.refreshError
        ? describeError(state.refreshError)
        : t('results.empty.title');
  }
}

function describeError(error: Error): string {
  return i18n.t(`errors.${categorizeError(error)}.title`);
}
