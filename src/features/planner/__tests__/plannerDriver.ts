import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildBusItinerary,
  buildTripPlan,
} from '../../../../dev/fixtures/itineraries';
import { buildPlace, placeFixtures } from '../../../../dev/fixtures/places';
import { publicApiMock } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { clearPlannerData } from '../hooks/usePlannerResets';

/** Empties the planner's stores, and answers every search with one bus itinerary. */
export function resetPlanner() {
  clearPlannerData();
  publicApiMock
    .onGet('/places')
    .reply(200, { places: [buildPlace(), ...placeFixtures] });
  publicApiMock.onGet('/plan').reply(200, buildTripPlan([buildBusItinerary()]));
  publicApiMock.onGet(/^\/itineraries/).reply(200, buildBusItinerary());
}

export async function selectPlace(name: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), name);
  await pressControl(new RegExp(`^${name},`));
}

export async function searchTrips() {
  await pressControl(/^To,/);
  await selectPlace('Technolac');
}

export async function openItinerary() {
  await searchTrips();
  await pressControl(/Leave at/);
}

export function listRequests(pathPrefix: string) {
  return publicApiMock.history.get.filter(request =>
    request.url?.startsWith(pathPrefix),
  );
}

export function getLastPlanParameters() {
  return listRequests('/plan').at(-1)?.params;
}
