import { busStopFixture } from '../../../../dev/fixtures/stops';
import { searchStops } from '../utils/storedStops';

function searchNames(names, query) {
  const stops = names.map(name => ({ ...busStopFixture, id: name, name }));

  return searchStops(stops, query, null).map(({ name }) => name);
}

it('matches the starts of words, without case, accents or hyphens', () => {
  expect(searchNames(['Hôtel-de-Ville', 'Belleville'], 'ville hot')).toEqual([
    'Hôtel-de-Ville',
  ]);
});

it('lists first the stop whose name starts with the query', () => {
  expect(searchNames(['Grand Port', 'Port de Bourdeau'], 'port')).toEqual([
    'Port de Bourdeau',
    'Grand Port',
  ]);
});

it.each([
  ['tramStop', 'tramStop'],
  ['trainStation', 'trainStation'],
  [undefined, 'other'],
])(
  'gives a rail stop with the railCategory %s the category %s',
  (railCategory, category) => {
    const stop = { ...busStopFixture, kind: 'train', railCategory };

    expect(searchStops([stop], stop.name, null)).toMatchObject([{ category }]);
  },
);
