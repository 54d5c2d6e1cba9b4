import { describe, expect, it } from 'vitest';
import { parseTimetable } from '../../../../test/textTimetable.js';
import { resolveOperatorScope } from '../../../routing/transit/alerts/resolveOperatorAlert.js';
import { describeAlertTargets, findAlertTargets } from '../alertTargets.js';

const station = { id: 'S', name: 'Gare', wheelchairBoarding: 'unknown' };
const timetable = parseTimetable(
  `
  L1  A 08:00  B 08:10  C 08:20
  L2  B 08:15  D 08:25
  R1  E 08:00  F 08:30
  R2  F 09:00  G 09:30
  `,
  {
    routes: {
      L1: { shortName: '1', longName: 'Lac' },
      R1: { shortName: 'TER', longName: 'Nord' },
      R2: { shortName: 'TER', longName: 'Sud' },
    },
    stops: {
      A: { name: 'Liberté' },
      C: { station },
      D: { station },
    },
  },
);
const flexLine = { id: 'flex:Z', shortName: 'Z', longName: 'Zone' };
const network = { timetable, flexFeeds: [{ trips: [{ line: flexLine }] }] };

describe('findAlertTargets', () => {
  it.each(['t:L1', '1', 'L1'])('finds a line by "%s"', text => {
    expect(findAlertTargets(network, [text], []).lineIds).toEqual(['t:L1']);
  });

  it('finds a GTFS-Flex line', () => {
    expect(findAlertTargets(network, ['z'], []).lineIds).toEqual(['flex:Z']);
  });

  it('lists the lines that share a short name', () => {
    expect(() => findAlertTargets(network, ['TER'], [])).toThrow(
      '"TER" names 2 lines. Pass their ids to --line:\n  t:R1  TER Nord\n  t:R2  TER Sud',
    );
  });

  it('suggests the lines whose names contain an unknown one', () => {
    expect(() => findAlertTargets(network, ['lac'], [])).toThrow(
      'No line has the id or name "lac". Similar lines:\n  t:L1  1 Lac',
    );
  });

  it('lists the lines when none is similar', () => {
    expect(() => findAlertTargets(network, ['99'], [])).toThrow(
      'The lines are:\n  t:L1  1 Lac',
    );
  });

  it('finds a stop by its name, without case or accents', () => {
    expect(findAlertTargets(network, [], ['liberte']).stopIds).toEqual(['t:A']);
  });

  it("takes a platform's id for its stop", () => {
    expect(findAlertTargets(network, [], ['t:D']).stopIds).toEqual(['t:S']);
  });

  it('refuses a line that calls at none of the stops', () => {
    expect(() => findAlertTargets(network, ['1', 'L2'], ['t:A'])).toThrow(
      't:L2 has no such call',
    );
  });
});

describe('resolveOperatorScope', () => {
  it.each([
    ['a line', ['t:L2'], [], ['t:L2']],
    ['the lines at every platform of a stop', [], ['t:C'], ['t:L1', 't:L2']],
    ['a line at a stop', ['t:L2'], ['t:B'], ['t:L2']],
    ['the network', [], [], ['t:L1', 't:L2', 't:R1', 't:R2', 'flex:Z']],
    ['nothing for a line that an import removed', ['t:L9'], [], []],
    ['nothing for a stop that an import removed', [], ['t:X'], []],
  ])('selects %s', (_name, lineIds, stopIds, expectedLineIds) => {
    const { lines } = resolveOperatorScope(network, { lineIds, stopIds });

    expect(lines.map(line => line.id)).toEqual(expectedLineIds);
  });
});

it('describeAlertTargets marks a line that an import removed', () => {
  expect(
    describeAlertTargets(network, { lineIds: ['t:L1', 't:L9'], stopIds: [] }),
  ).toEqual(['Line t:L1  1 Lac', 'Line t:L9  (NOT IN THE ACTIVE DATASET)']);
});
