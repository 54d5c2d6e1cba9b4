import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { journeyFavouriteFixture } from '../../../../dev/fixtures/favourites';
import {
  barrierItineraryFixture,
  buildTripPlan,
} from '../../../../dev/fixtures/itineraries';
import { publicApiMock } from '../../../../dev/testing';
import { mockFavouritesApi } from '../../../../dev/testing/favouritesApiMock';
import { pressControl } from '../../../../dev/testing/pressControl';
import { renderApp } from '../../../../dev/testing/renderApp';
import { updateSettings } from '../../../store/settings';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
import {
  getLastPlanParameters,
  openItinerary,
  resetPlanner,
  searchTrips,
} from './plannerDriver';

beforeEach(resetPlanner);

it('does not store the step-free chip for the next launch', async () => {
  updateSettings({ stepFreeDefault: true });
  await renderApp();

  await pressControl('Step-free', 'switch');

  expect(await AsyncStorage.getItem('tripOptions')).not.toContain('stepFree');
});

it('keeps only the excluded modes and the own bike of options stored by release 0.1.0', async () => {
  const state = {
    modeChoices: { bike: true, taxi: false },
    hasOwnBike: true,
    stepFree: false,
  };
  await AsyncStorage.setItem(
    'tripOptions',
    JSON.stringify({ state, version: 0 }),
  );

  await useRememberedOptionsStore.persist.rehydrate();

  expect(useRememberedOptionsStore.getState()).toEqual({
    modeChoices: { taxi: false },
    hasOwnBike: true,
    preferences: {},
    stepFree: null,
  });
});

describe('with the default on, a journey saved without it', () => {
  beforeEach(async () => {
    mockFavouritesApi([
      {
        ...journeyFavouriteFixture,
        journeyQuery: {
          ...journeyFavouriteFixture.journeyQuery,
          modes: ['walk', 'bus', 'bike'],
          stepFree: false,
        },
      },
    ]);
    await renderApp({ isSignedIn: true });
    await screen.findByRole('button', { name: /^Grand Port/ });
    await act(async () => updateSettings({ stepFreeDefault: true }));
  });

  it('is planned step-free and without bikes on Plan', () => {
    expect(getLastPlanParameters()).toMatchObject({
      stepFree: true,
      modes: 'walk,bus',
    });
  });

  it('opens step-free', async () => {
    await pressControl(/^Grand Port/);

    expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
  });

  it('keeps its star', async () => {
    await pressControl(/^Grand Port/);
    await pressControl(/^Best/);

    expect(
      screen.getByLabelText('Remove Grand Port from favourites'),
    ).toBeOnTheScreen();
  });
});

describe('an itinerary with barriers', () => {
  beforeEach(() => {
    publicApiMock
      .onGet('/plan')
      .reply(200, buildTripPlan([barrierItineraryFixture]));
  });

  it('is marked on its card while the default is on and the chip is off', async () => {
    updateSettings({ stepFreeDefault: true });
    await renderApp();
    await pressControl('Step-free', 'switch');

    await searchTrips();

    expect(
      await screen.findByRole('button', {
        name: /Thermes is not step-free\. The way has steps \(80 metres\) and a raised kerb/,
      }),
    ).toHaveTextContent(
      /Thermes is not step-free\. The way has steps \(80 m\) and a raised kerb/,
    );
  });

  it('names every barrier at the top of its detail while the default is on', async () => {
    updateSettings({ stepFreeDefault: true });
    await renderApp();

    await openItinerary();

    expect(
      screen.getByLabelText(
        'Thermes is not step-free. The way has steps (80 metres) and a raised kerb',
      ),
    ).toBeOnTheScreen();
  });

  it('names the obstacles on their walk', async () => {
    await renderApp();

    await openItinerary();

    expect(
      screen.getByLabelText('The way has steps (80 metres) and a raised kerb'),
    ).toBeOnTheScreen();
  });
});
