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
    ['joined words', 'montgriffon', 'Mont Griffon'],
    ['unfinished joined words', 'montgri', 'Mont Griffon'],
    ['a split word', 'mc donald', 'McDonald’s'],
    ['words that are split elsewhere', 'mc donalds', 'McDonald’s'],
    ['digits for a number in words', '36 ponts', 'Rue des Trente-Six Ponts'],
    ['words for a number in digits', 'rue du huit mai', 'Rue du 8 Mai'],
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

  it.each(['thxrmxs', '?!', '12'])('finds nothing for "%s"', query => {
    expect(searchNames(query)).toEqual([]);
  });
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

describe('extra words', () => {
  it.each([
    '12 rue de Genève, 73100 Aix-les-Bains, France',
    '12, rue de Genève, 73100 Aix-les-Bains Cedex 2',
    '12 rue de geneve aix les bains france',
    'Résidence Bellevue, 12 rue de Genève, Aix-les-Bains',
  ])('finds "%s" from another municipality', query => {
    expect(searchPlaces(query, getGridCoordinate(7600, 1500))[0]).toMatchObject(
      {
        name: '12 Rue de Genève',
        locality: 'Aix-les-Bains',
      },
    );
  });

  it('does not take the country of an address for a name', () => {
    expect(searchNames('rue de Genève, Aix-les-Bains, France')).not.toContain(
      'Banque de France',
    );
  });

  it('ignores a word that no place has', () => {
    expect(searchNames('thermes entrée')).toEqual(['Place des Thermes']);
  });

  it.each([
    ['lidl genève', '14 Rue de Genève'],
    ['Lidl, rue du 8 Mai', 'Rue du 8 Mai'],
  ])('finds the shop of a chain by its street in "%s"', (query, address) => {
    expect(searchPlaces(query)[0]).toMatchObject({ name: 'Lidl', address });
  });
});

describe('kinds of place', () => {
  it.each(['pharmacie', 'pharmacy', 'Pharmacies', 'pharma', 'phramacie'])(
    'lists the nearest first for "%s", whatever its name',
    query => {
      expect(searchPlaces(query, getGridCoordinate(6000, 2000))).toMatchObject([
        { name: 'Croix Verte' },
        { name: 'Pharmacie Dupont' },
      ]);
    },
  );

  it('keeps to the municipality that the query names', () => {
    expect(searchNames('pharmacie à Brison')).toEqual(['Croix Verte']);
  });

  it.each(['mairie', 'town hall', 'hôtel de ville'])(
    'finds the town hall for "%s"',
    query => {
      expect(searchNames(query)).toEqual(['Maison commune']);
    },
  );
});

describe('ranking', () => {
  it('puts the nearer of two equal addresses first', () => {
    expect(
      searchPlaces('geneve 12', getGridCoordinate(8000, 3000)),
    ).toMatchObject([
      { locality: 'Brison-Saint-Innocent' },
      { locality: 'Aix-les-Bains' },
    ]);
  });

  it('puts a station before the post office that is named after it', () => {
    expect(
      searchPlaces('pompierre', getGridCoordinate(8100, 2500)),
    ).toMatchObject([
      { category: 'trainStation' },
      { category: 'publicService' },
    ]);
  });

  it('lists the stops of one junction once', () => {
    expect(searchNames('foch')).toEqual(['Foch / Joffre']);
  });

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
    expect(searchNames('gare')).toEqual([
      'Aix-les-Bains',
      'Pompierre',
      'Route de la Mare',
    ]);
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
  it('describes typed coordinates', () => {
    const { lat, lon } = getGridCoordinate(1100, 1015);

    expect(searchPlaces(`${lat}, ${lon}`)).toMatchObject([
      { lat, lon, address: '12 Avenue du Lac', locality: 'Aix-les-Bains' },
    ]);
  });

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
