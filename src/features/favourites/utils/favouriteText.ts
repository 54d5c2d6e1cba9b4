import { getProblemCode, isConnectionError } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { getEndpointName } from '../../../utils/endpoints';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { MAX_FAVOURITE_COUNT } from '../constants';
import type { Favourite, FavouriteDraft } from '../types';
import { describeSchedule } from './scheduleText';

/** "Line 2" for a line, else the label. */
export function getFavouriteName(draft: FavouriteDraft): string {
  return draft.kind === 'line' && draft.line
    ? i18n.t('favourites:lineName', { name: draft.line.shortName })
    : draft.label;
}

/** "Line 2, Grand Port – Marlioz" for a line, else the label. */
export function getSpokenName(favourite: Favourite): string {
  const name = getFavouriteName(favourite);
  return joinPhrases([name, favourite.label !== name && favourite.label]);
}

export function buildStarLabel(
  draft: FavouriteDraft,
  isStarred: boolean,
): string {
  return i18n.t(isStarred ? 'favourites:star.remove' : 'favourites:star.add', {
    name: getFavouriteName(draft),
  });
}

/** What `favourite` refers to, without repeating its label. */
export function describeFavourite(favourite: Favourite): string {
  const omitLabel = (text: string | null): string | null =>
    text === favourite.label ? null : text;

  switch (favourite.kind) {
    case 'place':
      return joinPhrases([favourite.name, favourite.locality].map(omitLabel));
    case 'stop':
      return favourite.stop
        ? joinPhrases(
            [favourite.stop.name, favourite.stop.locality].map(omitLabel),
          )
        : i18n.t('favourites:unavailable');
    case 'line':
      return favourite.line
        ? joinPhrases([omitLabel(favourite.line.longName)])
        : i18n.t('favourites:unavailable');
    case 'journey':
      return describeJourney(favourite);
  }
}

function describeJourney({
  label,
  journeyQuery,
  schedule,
}: Schemas['JourneyFavourite']): string {
  const origin = getEndpointName(journeyQuery.origin);
  const destination = getEndpointName(journeyQuery.destination);
  const originText =
    journeyQuery.origin.kind === 'place'
      ? i18n.t('favourites:journey.fromPlace', { origin })
      : i18n.t('favourites:journey.fromCurrentPosition');

  return joinDetails([
    schedule && describeSchedule(schedule),
    label === destination
      ? originText
      : i18n.t('favourites:journey.withDestination', {
          originText,
          destination,
        }),
    journeyQuery.modes &&
      joinPhrases(journeyQuery.modes.map(mode => i18n.t(`modes.${mode}`))),
    journeyQuery.stepFree && i18n.t('stepFree'),
  ]);
}

export function describeChangeError(error: unknown): string {
  if (getProblemCode(error) === 'favourite_limit_reached') {
    return i18n.t('favourites:errors.limit', { limit: MAX_FAVOURITE_COUNT });
  }
  return i18n.t(
    isConnectionError(error)
      ? 'favourites:errors.offline'
      : 'favourites:errors.server',
  );
}
