import { hashKey } from '@tanstack/react-query';
import type { Schemas } from '../../../api/types';
import { isSameJourney } from '../../../utils/endpoints';
import type { PlanForm } from '../store/planForm';
import type { Journey, JourneyOptions, TripSearch } from '../types';
import {
  listRequestedModes,
  setModeEnabled,
  VEHICLE_MODES,
} from './tripOptions';

type JourneyQuery = Schemas['JourneyFavourite']['journeyQuery'];

function toJourneyQuery(
  { origin, destination }: Journey,
  options: JourneyOptions,
): JourneyQuery {
  return {
    origin,
    destination,
    modes: listRequestedModes(options),
    stepFree: options.stepFree,
    hasOwnBike: options.hasOwnBike,
  };
}

/** The options of a saved journey. `stepFreeDefault` also applies to one that was saved without it. */
export function toTripOptions(
  { modes, stepFree, hasOwnBike }: JourneyQuery,
  stepFreeDefault: boolean,
): JourneyOptions {
  let options: JourneyOptions = { modeChoices: {}, stepFree, hasOwnBike };

  if (modes) {
    for (const mode of VEHICLE_MODES) {
      options = setModeEnabled(options, mode, modes.includes(mode));
    }
  }
  return { ...options, stepFree: stepFree || stepFreeDefault };
}

export function toPlanForm({ options, ...search }: TripSearch): PlanForm {
  return { ...search, journeyOptions: options };
}

/** The query of the favourite that runs `search`, so that its star shows; else a new query. */
export function getJourneyQuery(
  search: TripSearch,
  favourites: Schemas['Favourite'][],
  stepFreeDefault: boolean,
): JourneyQuery {
  const savedQuery = favourites
    .filter(favourite => favourite.kind === 'journey')
    .map(favourite => favourite.journeyQuery)
    .find(
      query =>
        isSameJourney(query, search) &&
        hashKey([
          { ...search.options, ...toTripOptions(query, stepFreeDefault) },
        ]) === hashKey([search.options]),
    );

  return savedQuery ?? toJourneyQuery(search, search.options);
}
