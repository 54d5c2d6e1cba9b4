import { expect, it } from 'vitest';
import { listGeocodingStops } from '../stopRecords.js';

it.each([
  [[0], 'tramStop'],
  [[900], 'tramStop'],
  [[0, 1], 'metroStation'],
  [[0, 2], 'trainStation'],
])(
  'gives a stop of the route types %j the category %s',
  (routeTypes, category) => {
    const stops = listGeocodingStops({
      routes: routeTypes.map(routeType => ({
        routeType,
        line: { mode: 'train' },
      })),
      stopGroups: [{ kind: 'train', routeIndexes: [...routeTypes.keys()] }],
    });

    expect(stops).toMatchObject([{ category }]);
  },
);
