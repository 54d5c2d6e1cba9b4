import type { Schemas } from '../../../api/types';
import type { PlanForm } from '../store/planForm';
import type { Journey, TripOptions } from '../types';
import { listRequestedModes, VEHICLE_MODES } from './tripOptions';

type JourneyQuery = Schemas['JourneyFavourite']['journeyQuery'];

export function toJourneyQuery(
  { origin, destination }: Journey,
  options: TripOptions,
): JourneyQuery {
  return {
    origin,
    destination,
    modes: listRequestedModes(options),
    stepFree: options.stepFree,
    hasOwnBike: options.hasOwnBike,
  };
}

export function toTripOptions({
  modes,
  stepFree,
  hasOwnBike,
}: JourneyQuery): TripOptions {
  const modeChoices = modes
    ? Object.fromEntries(
        VEHICLE_MODES.map(mode => [mode, modes.includes(mode)]),
      )
    : {};

  return { modeChoices, stepFree, hasOwnBike };
}

export function toPlanForm(query: JourneyQuery): PlanForm {
  return {
    origin: query.origin,
    destination: query.destination,
    time: { kind: 'now' },
    journeyOptions: toTripOptions(query),
  };
}
