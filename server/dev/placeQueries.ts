import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { readOsmFile } from '../src/feeds/osm/readOsmFile.js';
import type { OsmAddress, OsmFeatures } from '../src/feeds/osm/types.js';
import type { Geocoder } from '../src/geocoding/geocoder.js';
import { splitWords } from '../src/geocoding/words.js';
import {
  type Coordinate,
  getDistanceMeters,
} from '../src/geometry/coordinate.js';
import { getFeedDataPath } from './feedData.js';
import type { Random } from './sample-region/random.js';

const QUERY_COUNT_PER_FORM = 50;
const MAX_OFFSET_DEGREES = 0.015;
const MAX_ERROR_METERS = 100;
const NEAREST_COUNT = 3;

const TYPE_QUERIES = [
  ['amenity=pharmacy', 'pharmacie', 'pharmacy'],
  ['shop=supermarket', 'supermarché', 'supermarket'],
  ['shop=bakery', 'boulangerie', 'bakery'],
  ['amenity=library', 'bibliothèque', 'library'],
  ['amenity=post_office', 'la poste', 'post office'],
  ['amenity=parking', 'parking', 'car park'],
  ['amenity=marketplace', 'marché', 'market'],
  ['amenity=fuel', 'station-service', 'petrol station'],
];

const referenceQuerySchema = z.object({
  form: z.string(),
  query: z.string(),
  lat: z.number(),
  lon: z.number(),
  expectedCoordinates: z.array(z.tuple([z.number(), z.number()])),
});

/** A search by a user at `lat` and `lon`, and the [lat, lon] of each right answer. */
export type ReferencePlaceQuery = z.infer<typeof referenceQuerySchema>;

interface DrawnQuery {
  query: string;
  position: Coordinate;
  answers: Coordinate[];
}

export function readBydgoszczPlaceQueries(): ReferencePlaceQuery[] {
  const content = readFileSync(
    getFeedDataPath('bydgoszcz/place-queries.json'),
    'utf8',
  );
  return z.array(referenceQuerySchema).parse(JSON.parse(content));
}

/** 300 searches in the six forms of Bydgoszcz's file. `addressSuffix` ends a pasted address. */
function drawPlaceQueries(
  { addresses, landmarks }: OsmFeatures,
  addressSuffix: string,
  random: Random,
): ReferencePlaceQuery[] {
  const drawIndex = (length: number): number =>
    Math.floor(random.drawNumber(0, length));
  const drawItem = <Item>(items: Item[]): Item =>
    items[drawIndex(items.length)];
  const drawOffset = (): number =>
    random.drawNumber(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES);
  const drawPosition = ({ lat, lon }: Coordinate): Coordinate => ({
    lat: lat + drawOffset(),
    lon: lon + drawOffset(),
  });
  const foldText = (text: string): string => splitWords(text).join(' ');
  const addressedLandmarks = landmarks.filter(
    ({ address }) => address !== null,
  );
  const typeQueries = TYPE_QUERIES.filter(([type]) =>
    landmarks.some(({ types }) => types.includes(type)),
  );

  function transposeLetters(text: string): string {
    const index = drawIndex(text.length - 1);
    return (
      text.slice(0, index) +
      text[index + 1] +
      text[index] +
      text.slice(index + 2)
    );
  }

  function drawAddressQuery(
    formatQuery: (address: OsmAddress) => string,
  ): DrawnQuery {
    const address = drawItem(addresses);
    return {
      query: formatQuery(address),
      position: drawPosition(address),
      answers: addresses.filter(
        ({ streetName, houseNumber }) =>
          streetName === address.streetName &&
          houseNumber === address.houseNumber,
      ),
    };
  }

  function drawLandmarkQuery(): DrawnQuery {
    const landmark = drawItem(addressedLandmarks);
    const getStreetWord = (address: string | null): string | undefined =>
      splitWords(address ?? '').at(-1);
    return {
      query: `${landmark.name.toLowerCase()} ${getStreetWord(landmark.address)}`,
      position: drawPosition(landmark),
      answers: addressedLandmarks.filter(
        ({ name, address }) =>
          name === landmark.name &&
          getStreetWord(address) === getStreetWord(landmark.address),
      ),
    };
  }

  function drawTypeQuery(): DrawnQuery {
    const [type, ...queries] = drawItem(typeQueries);
    const position = drawPosition(drawItem(addresses));
    return {
      query: drawItem(queries),
      position,
      answers: landmarks
        .filter(({ types }) => types.includes(type))
        .sort(
          (a, b) =>
            getDistanceMeters(position, a) - getDistanceMeters(position, b),
        )
        .slice(0, NEAREST_COUNT),
    };
  }

  const generators: Record<string, () => DrawnQuery> = {
    address: () =>
      drawAddressQuery(
        ({ streetName, houseNumber }) => `${streetName} ${houseNumber}`,
      ),
    shortAddress: () =>
      drawAddressQuery(
        ({ streetName, houseNumber }) =>
          `${splitWords(streetName).at(-1)} ${houseNumber}`,
      ),
    pastedAddress: () =>
      drawAddressQuery(
        ({ streetName, houseNumber }) =>
          `${streetName} ${houseNumber}, ${addressSuffix}`,
      ),
    typo: () =>
      drawAddressQuery(
        ({ streetName, houseNumber }) =>
          `${transposeLetters(foldText(streetName))} ${houseNumber}`,
      ),
    nameAndStreet: drawLandmarkQuery,
    category: drawTypeQuery,
  };

  return Object.entries(generators).flatMap(([form, drawQuery]) =>
    Array.from({ length: QUERY_COUNT_PER_FORM }, drawQuery).map(
      ({ query, position, answers }) => ({
        form,
        query,
        ...position,
        expectedCoordinates: answers.map(({ lat, lon }): [number, number] => [
          lat,
          lon,
        ]),
      }),
    ),
  );
}

export async function drawHelsinkiPlaceQueries(
  random: Random,
): Promise<ReferencePlaceQuery[]> {
  const osmData = await readOsmFile(
    getFeedDataPath('helsinki/streets.osm.pbf'),
  );
  return drawPlaceQueries(osmData, '00100 Helsinki, Suomi', random);
}

/** The share of `queries` whose first result is within 100 m of a right answer. */
export function measureAccuracy(
  geocoder: Geocoder,
  queries: ReferencePlaceQuery[],
): number {
  const rightQueries = queries.filter(
    ({ query, expectedCoordinates, ...near }) =>
      geocoder
        .searchPlaces({ query, near, limit: 1 })
        .some(place =>
          expectedCoordinates.some(
            ([lat, lon]) =>
              getDistanceMeters(place, { lat, lon }) <= MAX_ERROR_METERS,
          ),
        ),
  );
  return rightQueries.length / queries.length;
}
