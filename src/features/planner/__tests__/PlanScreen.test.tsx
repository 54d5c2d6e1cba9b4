import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setFakePermission } from '../../../../dev/fakes';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { clearSession, expireSession } from '../../../store/session';
import { updateSettings } from '../../../store/settings';
import {
  getLastPlanParameters,
  openItinerary,
  resetPlanner,
  searchTrips,
  selectPlace,
} from './plannerDriver';

const RECENT_SEARCH_LABEL = 'Technolac, Le Bourget-du-Lac';

beforeEach(resetPlanner);

it('plans from the current position as soon as a destination is chosen', async () => {
  await renderApp();

  await searchTrips();

  expect(getLastPlanParameters()).toEqual({
    fromLat: 45.69,
    fromLon: 5.912,
    toLat: 45.6425,
    toLon: 5.8702,
    arriveBy: false,
    stepFree: false,
    hasOwnBike: false,
  });
});

it('asks for a typed origin when location is denied', async () => {
  setFakePermission('location', 'blocked');
  await renderApp();

  await searchTrips();
  expect(
    screen.getByRole('heading', { name: 'Starting point' }),
  ).toBeOnTheScreen();

  await selectPlace('Grand Port');
  expect(getLastPlanParameters()).toMatchObject({
    fromLat: 45.7052,
    toLat: 45.6425,
  });
});

it('plans to arrive by a time on a picked date', async () => {
  await renderApp();

  await pressControl('Time: Now');
  await pressControl('Arrive by', 'tab');
  await pressControl(/^Choose a date/);
  fireEvent(
    screen.getByTestId('dateTimePicker'),
    'confirm',
    new Date('2027-02-03T09:00:00Z'),
  );
  await pressControl('Done');
  await searchTrips();

  expect(getLastPlanParameters()).toMatchObject({
    arriveBy: true,
    dateTime: '2027-02-03T09:00:00.000Z',
  });
});

it('offers no past date in the picker', async () => {
  await renderApp();
  await pressControl('Time: Now');

  await pressControl(/^Choose a date/);

  expect(screen.UNSAFE_getByProps({ mode: 'date' }).props.minimumDate).toEqual(
    new Date('2027-01-11T00:00:00+01:00'),
  );
});

it('refuses a deadline that has passed', async () => {
  await renderApp();
  await pressControl('Time: Now');
  await pressControl('Arrive by', 'tab');

  await pressControl('15 minutes earlier');

  expect(screen.getByText('This time has passed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

describe('with a departure at 08:15, chosen at 08:12', () => {
  async function resumeAt(time: string) {
    act(() => focusManager.setFocused(false));
    jest.setSystemTime(new Date(time));
    await act(async () => focusManager.setFocused(true));
  }

  beforeEach(async () => {
    await renderApp();
    await pressControl('Time: Now');
    await pressControl('Done');
  });

  it('keeps that time on resume a few minutes later', async () => {
    await resumeAt('2027-01-11T08:20:00+01:00');

    await searchTrips();

    expect(getLastPlanParameters().dateTime).toBe('2027-01-11T07:15:00.000Z');
  });

  it('plans for now on resume in the evening', async () => {
    await resumeAt('2027-01-11T18:00:00+01:00');

    await searchTrips();

    expect(getLastPlanParameters().dateTime).toBeUndefined();
  });
});

it('leaves out a mode that is unchecked in the filter', async () => {
  await renderApp();

  await pressControl('Options: All modes');
  await pressControl('Taxi', 'checkbox');
  await pressControl('Done');
  await searchTrips();

  expect(getLastPlanParameters().modes).toBe(
    'walk,bus,train,bike,ondemand,carpool,carshare',
  );
});

it('sends the preferences chosen in the options', async () => {
  await renderApp();

  await pressControl('Options: All modes');
  await pressControl('Prefer, Fewest changes', 'radio');
  await pressControl('Walking speed, Slow', 'radio');
  await pressControl('Longest walk, 10 minutes', 'radio');
  await pressControl('Time to change, 5 minutes', 'radio');
  await pressControl('Done');
  await searchTrips();

  expect(getLastPlanParameters()).toMatchObject({
    preference: 'fewestTransfers',
    walkSpeedMetersPerSecond: 0.9,
    maxWalkMin: 10,
    transferSlackMin: 5,
  });
});

it('stores a preference when the options are closed without Done', async () => {
  await renderApp();
  await pressControl(/Choose your modes$/);
  await pressControl('Longest walk, 10 minutes', 'radio');

  await pressControl('Close');

  expect(await AsyncStorage.getItem('tripOptions')).toContain(
    '"maxWalkMin":10',
  );
});

it('starts step-free from the setting', async () => {
  updateSettings({ stepFreeDefault: true });
  await renderApp();

  await searchTrips();

  expect(getLastPlanParameters().stepFree).toBe(true);
});

it('applies a changed step-free setting over an earlier toggle', async () => {
  await renderApp();
  await pressControl('Step-free', 'switch');
  await pressControl('Step-free', 'switch');

  act(() => updateSettings({ stepFreeDefault: true }));

  expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
});

it('clears the form after a search', async () => {
  await renderApp();
  await searchTrips();

  await pressControl('Back');

  expect(screen.queryByRole('button', { name: /^To, Technolac/ })).toBeNull();
});

it('keeps the form for a search that is edited', async () => {
  await renderApp();
  await searchTrips();

  await pressControl(/Edit the search$/);

  expect(
    screen.getByRole('button', { name: /^To, Technolac/ }),
  ).toBeOnTheScreen();
});

it('repeats a recent search', async () => {
  await renderApp();
  await searchTrips();
  await pressControl('Back');

  await pressControl(RECENT_SEARCH_LABEL);

  expect(await screen.findByText('08:16 – 08:43')).toBeOnTheScreen();
});

it('erases searches, opened trips and recent places at sign-out', async () => {
  await renderApp({ isSignedIn: true });
  await openItinerary();
  await pressControl('Back');

  await act(async () => clearSession());
  await pressControl(/^To,/);

  expect(
    screen.queryByText(/Technolac/, { includeHiddenElements: true }),
  ).toBeNull();
});

it('keeps recent searches when the session only expires', async () => {
  await renderApp({ isSignedIn: true });
  await searchTrips();
  await pressControl('Back');

  await act(async () => expireSession());

  expect(
    screen.getByRole('button', { name: RECENT_SEARCH_LABEL }),
  ).toBeOnTheScreen();
});
