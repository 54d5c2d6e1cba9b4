import { i18n } from '../../../i18n';
import { formatLongDate, formatShortDate } from '../../../utils/dateFormat';
import {
  formatDistance,
  formatDuration,
  formatSpokenDistance,
  formatSpokenDuration,
} from '../../../utils/quantityFormat';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';

/** Translates a planner key into the current language, outside a component. */
export const t = i18n.getFixedT(null, 'planner');

export const VISIBLE = {
  formatHeight: (heightMeters: number): string =>
    t('elevation.height', { count: Math.round(heightMeters) }),
  formatDuration,
  formatDistance,
  formatDate: formatShortDate,
  join: joinDetails,
};

/** Lets one builder produce both a visible text and its screen-reader label. */
export type TextFormat = typeof VISIBLE;

export const SPOKEN: TextFormat = {
  formatHeight: heightMeters =>
    t('elevation.spokenHeight', { count: Math.round(heightMeters) }),
  formatDuration: formatSpokenDuration,
  formatDistance: formatSpokenDistance,
  formatDate: formatLongDate,
  join: joinPhrases,
};
