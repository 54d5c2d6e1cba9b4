import {
  homeFavouriteFixture,
  journeyFavouriteFixture,
  stopFavouriteFixture,
} from '../../../../../dev/fixtures/favourites';
import { describeFavourite } from '../favouriteText';

it.each([
  ['Aix-les-Bains', stopFavouriteFixture],
  ['Thermes, Aix-les-Bains', { ...stopFavouriteFixture, label: 'School' }],
  ['Chemin des Vignes, Grésy', homeFavouriteFixture],
  ['From your position · Step-free', journeyFavouriteFixture],
  [
    'From your position to Grand Port · Step-free',
    { ...journeyFavouriteFixture, label: 'Rowing' },
  ],
])(
  'describes a favourite as "%s" without repeating its label',
  (expectedText, favourite) => {
    expect(describeFavourite(favourite)).toBe(expectedText);
  },
);
