import { expect, it } from 'vitest';
import { loadStopToStopRouter } from '../../../../../bench/router/stopToStop.js';

it.each(['bydgoszcz', 'portland'])(
  'finds the expected arrival of all 1,000 queries of %s',
  async city => {
    const { queries, findEarliestArrival } = await loadStopToStopRouter(city);

    expect(queries).toHaveLength(1000);
    expect(queries.map(findEarliestArrival)).toEqual(
      queries.map(query => query.expectedArrivalSeconds),
    );
  },
);
