import {
  homeFavouriteFixture,
  journeyFavouriteFixture,
  stopFavouriteFixture,
} from '../../../../../dev/fixtures/favourites';
import { lineFixtures } from '../../../../../dev/fixtures/stops';
import type { Favourite } from '../../types';
import {
  buildJourneyDraft,
  buildLineDraft,
  buildPlaceDraft,
  findFavourite,
} from '../drafts';

const { journeyQuery } = journeyFavouriteFixture;

it('labels a line without a longName by its shortName', () => {
  expect(buildLineDraft({ ...lineFixtures[2], longName: '' }).label).toBe(
    'Line 2',
  );
});

it('finds a place within a metre, whatever its name', () => {
  const draft = buildPlaceDraft({
    name: 'Vignes',
    locality: null,
    lat: 45.723101,
    lon: 5.9342,
  });

  expect(findFavourite([homeFavouriteFixture], draft)?.id).toBe('home');
});

it('distinguishes a line from a stop with the same id', () => {
  const draft = buildLineDraft({ ...lineFixtures[2], id: 'bus:thermes' });

  expect(findFavourite([stopFavouriteFixture], draft)).toBeUndefined();
});

it('finds a journey whose modes are in another order', () => {
  const favourite: Favourite = {
    ...journeyFavouriteFixture,
    journeyQuery: { ...journeyQuery, modes: ['bus', 'train'] },
  };
  const draft = buildJourneyDraft({ ...journeyQuery, modes: ['train', 'bus'] });

  expect(findFavourite([favourite], draft)?.id).toBe('journey');
});

it('distinguishes journeys by their options', () => {
  const draft = buildJourneyDraft({ ...journeyQuery, stepFree: false });

  expect(findFavourite([journeyFavouriteFixture], draft)).toBeUndefined();
});
