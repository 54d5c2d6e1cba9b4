import { describe, expect, it } from 'vitest';
import { createFixtureGeocoder } from '../../../test/geocoderFixture.js';
import { getGridCoordinate } from '../../../test/streetFixtures.js';

const geocoder = createFixtureGeocoder();

function searchPlaces(query, near) {
  return geocoder.searchPlaces({ query, near, limit: 10 });
}

function searchNames(query) {
  return searchPlaces(query).map(({ name }) => name);
}

describe('spelling', () => {
  it.each([
    ['a prefix of the last word', 'place des ther', 'Place des Thermes'],
    ['another word order', 'lac avenue', 'Avenue du Lac'],
    ['upper case and no accent', 'EGLISE AIX', 'Rue de l’Église'],
    ['another apostrophe', "rue de l'église aix", 'Rue de l’Église'],
    ['spaces for hyphens', 'brison saint innocent', 'Brison-Saint-Innocent'],
    ['l for ł', 'leczycka aix', 'Łęczycka'],
    ['o for ø', 'smorrebrod', 'Café Smørrebrød'],
    ['oe for œ', 'soeurs', 'Boulevard des Sœurs'],
    ['a postcode', 'avenue du lac, 73100 aix', 'Avenue du Lac'],
    ['the wrong street type', 'rue des thermes', 'Place des Thermes'],
    ['an alternative name', 'urgences', 'Centre hospitalier'],
    ['a wrong letter', 'thernes', 'Place des Thermes'],
    ['a missing letter', 'termes', 'Place des Thermes'],
    ['an extra letter', 'therrmes', 'Place des Thermes'],
    ['a transposition', 'htermes', 'Place des Thermes'],
    ['a typo in a prefix', 'hosipta', 'Centre hospitalier'],
  ])('accepts %s', (_description, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each([
    ['st innocent', 'Brison-Saint-Innocent'],
    ['saint simond', 'St-Simond'],
    ['ch ste anne', 'Chemin Sainte-Anne'],
    ['av. du lac', 'Avenue du Lac'],
    ['bd', 'Boulevard des Sœurs'],
    ['rte', 'Route de la Mare'],
    ['pl thermes', 'Place des Thermes'],
    ['ul. Łęczycka', 'Łęczycka'],
  ])('expands the abbreviation in "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each(['thxrmxs', 'thermes brison optique', '?!', '12'])(
    'finds nothing for "%s"',
    query => {
      expect(searchNames(query)).toEqual([]);
    },
  );
});

describe('house numbers', () => {
  it.each(['12 av du lac', 'avenue du lac 12'])(
    'lists the number before its suffixes for "%s"',
    query => {
      expect(searchNames(query)).toEqual([
        '12 Avenue du Lac',
        '12 bis Avenue du Lac',
      ]);
    },
  );

  it.each(['12bis av du lac', '12 BIS, avenue du Lac'])(
    'reads the suffix in "%s"',
    query => {
      expect(searchNames(query)[0]).toBe('12 bis Avenue du Lac');
    },
  );

  it('locates the house, not the street', () => {
    expect(searchPlaces('120 lac')).toMatchObject([
      { kind: 'address', ...getGridCoordinate(1700, 1020) },
    ]);
  });

  it('tells a house number from a number in the street name', () => {
    expect(searchNames('3 rue du 8 mai')).toEqual(['3 Rue du 8 Mai']);
  });

  it('offers the street when the number is not mapped', () => {
    expect(searchNames('99 avenue du lac')).toEqual(['Avenue du Lac']);
  });
});

describe('ranking', () => {
  it('puts the municipality and its station before a shop, even next to the shop', () => {
    const places = searchPlaces('aix', getGridCoordinate(3500, 500));

    expect(places.map(({ category }) => category)).toEqual([
      'town',
      'trainStation',
      'shop',
    ]);
  });

  it('puts an exact match before a match with a typo', () => {
    expect(searchNames('mare')[0]).toBe('Route de la Mare');
    expect(searchNames('gare')).toEqual(['Aix-les-Bains', 'Route de la Mare']);
  });

  it('puts an exactly matching bar before a town that needs a typo', () => {
    expect(searchNames('cosy')).toEqual(['Le Cosy Bar', 'Cusy']);
  });

  it('lists a street once for each municipality, the nearest first', () => {
    const places = searchPlaces('eglise', getGridCoordinate(9000, 1000));

    expect(places.map(({ locality }) => locality)).toEqual([
      'Brison-Saint-Innocent',
      'Aix-les-Bains',
    ]);
  });

  it('keeps only the municipality that the query names', () => {
    expect(searchPlaces('eglise brison')).toMatchObject([
      { locality: 'Brison-Saint-Innocent' },
    ]);
  });
});

describe('places', () => {
  it('gives a stop its stopId', () => {
    expect(searchPlaces('gare aix')[0]).toMatchObject({
      kind: 'stop',
      stopId: 'rail:1',
    });
  });

  it('locates a municipality at its town node', () => {
    expect(searchPlaces('aix les bains')[0]).toMatchObject(
      getGridCoordinate(2500, 2200),
    );
  });

  it('locates a municipality without a town node on one of its streets', () => {
    expect(searchPlaces('brison')[0].lat).toBeCloseTo(
      getGridCoordinate(9000, 1500).lat,
      6,
    );
  });

  it('uses the nearest town as the locality outside the municipalities', () => {
    expect(searchPlaces('stade')[0]).toMatchObject({
      name: 'Rue du Stade',
      locality: 'Cusy',
    });
  });
});

describe('outside the service area', () => {
  it('finds a town, before the local street that is named after it', () => {
    expect(searchPlaces('grenoble')).toMatchObject([
      { name: 'Grenoble', isInServiceArea: false },
      { name: 'Route de Grenoble', isInServiceArea: true },
    ]);
  });

  it('finds a stop', () => {
    expect(searchPlaces('part dieu')).toMatchObject([
      { stopId: 'bus:2', isInServiceArea: false },
    ]);
  });

  it('ranks a town after a local stop for an unfinished name', () => {
    expect(searchPlaces('sim', getGridCoordinate(3000, 2000))).toMatchObject([
      { name: 'St-Simond' },
      { name: 'Simiane' },
    ]);
  });
});
