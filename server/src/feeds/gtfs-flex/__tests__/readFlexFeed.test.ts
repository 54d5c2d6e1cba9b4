import { describe, expect, it } from 'vitest';
import { buildBand, createGridPlanner } from '../../../../test/gridPlanner.js';
import { formatModes } from '../../../../test/validatedPlanner.js';
import {
  buildZonesFile,
  readZoneFeed,
  STOP_TIMES_HEADER,
} from './flexFixture.js';

describe('readFlexFeed', () => {
  it.each([
    [true, 'in the same polygon', 7000],
    [true, 'in its second polygon', 13_000],
    [false, 'in its hole', 5000],
    [false, 'between its polygons', 10_000],
  ])(
    'makes a MultiPolygon zone serve (%s) a destination %s',
    async (isExpected, _, to) => {
      const [[outerRing], [holeRing], secondPolygon] = [
        buildBand(-100, 8000),
        buildBand(4000, 6000),
        buildBand(12_000, 14_000),
      ].map(band => band.coordinates);
      const zonesFile = buildZonesFile({
        type: 'MultiPolygon',
        coordinates: [[outerRing, holeRing], secondPolygon],
      });
      const flexFeeds = [
        await readZoneFeed({ 'locations.geojson': zonesFile }),
      ];

      const { itineraries } = createGridPlanner('W  D 08:00  C 08:10', {
        flexFeeds,
      }).planTrip({ to });

      expect(itineraries.map(formatModes).includes('ondemand')).toBe(
        isExpected,
      );
    },
  );

  it('labels the line on-demand whatever its route_type', async () => {
    const { trips } = await readZoneFeed();

    expect(trips[0].line).toMatchObject({ id: 'flex:Z', mode: 'ondemand' });
  });

  it('skips and reports rows with an unknown zone or a reversed window', async () => {
    const { skipped } = await readZoneFeed({
      'stop_times.txt': `${STOP_TIMES_HEADER}
        T,1,elsewhere,08:00:00,18:00:00,2,1,rule
        T,2,zone,18:00:00,08:00:00,1,2,`,
    });

    expect(skipped).toMatchObject([
      {
        reason: 'unknown stop_id, location_id or location_group_id',
        firstLineNumbers: [2],
      },
      {
        reason: 'invalid stop_sequence or pickup window',
        firstLineNumbers: [3],
      },
    ]);
  });

  it('drops a booking_url that the app must not open', async () => {
    const { bookingRules } = await readZoneFeed({
      'booking_rules.txt':
        'booking_rule_id,booking_type,booking_url\nrule,0,javascript:book()',
    });

    expect(bookingRules.get('rule').url).toBeNull();
  });

  it('reads a locations.geojson that starts with a BOM', async () => {
    const { trips } = await readZoneFeed({
      'locations.geojson': `\uFEFF${buildZonesFile(buildBand(0, 1000))}`,
    });

    expect(trips[0].stopTimes).toHaveLength(2);
  });

  it.each([
    ['is truncated', '{"features": ['],
    [
      'has a point for a zone',
      buildZonesFile({ type: 'Point', coordinates: [5.9, 45.7] }),
    ],
  ])('fails and names locations.geojson when it %s', async (_, content) => {
    await expect(
      readZoneFeed({ 'locations.geojson': content }),
    ).rejects.toThrow(/^locations\.geojson: /);
  });
});
