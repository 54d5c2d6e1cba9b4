import { buildCalendar, buildPattern } from '../fixtures/schedules';
import { busStopFixture } from '../fixtures/stops';
import { publicApiMock } from './apiMocks';

/** Answers for Thermes and its line 2, which leaves for Grand Port at 08:20 and 09:20. */
export function mockSchedulesApi(): void {
  const { lines, ...stop } = busStopFixture;
  const content = {
    stops: [{ stop: busStopFixture, omittedDestinations: [] }],
    patterns: [buildPattern(2, 'Grand Port', ['08:20', '09:20'])],
  };

  publicApiMock.onGet(/^\/schedules\/(stops|lines)\//).reply(({ params }) => [
    200,
    {
      calendar: buildCalendar(),
      version: 'v1',
      content: params?.version === 'v1' ? null : content,
    },
  ]);
  publicApiMock.onGet('/schedules/directory').reply(200, {
    version: 'directory1',
    content: { stops: [{ ...stop, lineIds: lines.map(({ id }) => id) }] },
  });
  publicApiMock.onGet('/lines').reply(200, { lines });
}
