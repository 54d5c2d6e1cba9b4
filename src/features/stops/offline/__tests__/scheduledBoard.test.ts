import { buildBoard } from '../../../../../dev/fixtures/boards';
import {
  buildCalendar,
  buildPattern,
  buildStopSchedule,
} from '../../../../../dev/fixtures/schedules';
import { buildDeparture } from '../../../../../dev/fixtures/stops';
import { buildDepartureSpeech } from '../../utils/boardLabels';
import { mergeBoards } from '../../utils/departureBoard';
import { createScheduledBoard, extendWithSchedule } from '../scheduledBoard';

const line2 = buildPattern(2, 'Grand Port', ['08:20', '09:20', '24:30']);
const headwayLine = buildPattern(3, 'Gare', ['06:00', '16:00'], {
  headways: [
    { tripIndex: 0, headwayMin: 6, periodSeconds: 9000 },
    { tripIndex: 1, headwayMin: 10, periodSeconds: 7200 },
  ],
});

function speakAt(time, schedule, board?) {
  const nowMs = Date.parse(time);
  const scheduledBoard = createScheduledBoard(schedule, nowMs);

  return buildDepartureSpeech(
    board ? extendWithSchedule(board, scheduledBoard, nowMs) : scheduledBoard,
    new Date(nowMs),
  );
}

describe('createScheduledBoard', () => {
  it('speaks the departures as scheduled, with the age of the schedule', () => {
    expect(
      speakAt('2027-01-14T08:15+01:00', buildStopSchedule([line2])),
    ).toEqual([
      'Line 2 to Grand Port, in 5 minutes',
      'Line 2 to Grand Port, at 09:20',
      'Line 2 to Grand Port, tomorrow at 00:30',
      'These times are scheduled, not live',
      'Updated 3 days ago',
    ]);
  });

  it("gives the previous day's trip after midnight", () => {
    expect(
      speakAt('2027-01-11T00:10+01:00', buildStopSchedule([line2]))[0],
    ).toBe('Line 2 to Grand Port, in 20 minutes');
  });

  it('keeps the clock time on the day that clocks go forward', () => {
    const schedule = buildStopSchedule([line2], {
      calendar: buildCalendar('2027-03-25'),
    });

    expect(speakAt('2027-03-28T08:15+02:00', schedule)[0]).toBe(
      'Line 2 to Grand Port, in 5 minutes',
    );
  });

  it('skips a trip whose service does not run that day', () => {
    const schedule = buildStopSchedule([
      { ...line2, serviceIndexes: [1, 0, 0] },
    ]);

    expect(speakAt('2027-01-14T08:15+01:00', schedule)[0]).toBe(
      'Line 2 to Grand Port, at 09:20',
    );
  });

  it('gives the headway of a period that began hours ago', () => {
    expect(
      speakAt('2027-01-14T08:15+01:00', buildStopSchedule([headwayLine]))[0],
    ).toBe('Line 3 to Gare, about every 6 minutes');
  });

  it('says on its last day that later departures are not known', () => {
    expect(
      speakAt('2027-01-18T09:00+01:00', buildStopSchedule([line2])).slice(0, 2),
    ).toEqual([
      'Line 2 to Grand Port, in 20 minutes',
      'Later departures are not known',
    ]);
  });

  it.each(['2027-01-10T08:15+01:00', '2027-01-19T08:15+01:00'])(
    'claims nothing outside its calendar, at %s',
    time => {
      expect(speakAt(time, buildStopSchedule([line2]))).toEqual([
        'The next departures are not known',
      ]);
    },
  );

  it("says first that the lines outside a line's schedule may leave sooner", () => {
    const schedule = buildStopSchedule([line2], {
      omittedDestinations: [{ lineId: 'bus:3', headsign: 'Gare' }],
    });

    expect(speakAt('2027-01-14T08:15+01:00', schedule)[0]).toBe(
      'The next departure of line 3 is not known and may be sooner',
    );
  });

  it("is complete when two lines' schedules cover the stop together", () => {
    const now = new Date('2027-01-14T08:15+01:00');
    const boards = [
      buildStopSchedule([line2], {
        omittedDestinations: [{ lineId: 'bus:3', headsign: 'Gare' }],
      }),
      buildStopSchedule([buildPattern(3, 'Gare', ['08:17'])], {
        omittedDestinations: [{ lineId: 'bus:2', headsign: 'Grand Port' }],
      }),
    ].map(schedule => createScheduledBoard(schedule, now.getTime()));

    expect(buildDepartureSpeech(mergeBoards(boards), now).slice(0, 2)).toEqual([
      'Line 3 to Gare, in 2 minutes',
      'Line 2 to Grand Port, in 5 minutes',
    ]);
  });
});

describe('extendWithSchedule', () => {
  const updatedAtMs = Date.parse('2027-01-11T08:00+01:00');

  it('keeps a cancellation from a response that is older than the schedule', () => {
    const board = buildBoard({
      departures: [
        buildDeparture(2, 'Grand Port', '08:20', { cancelled: true }),
      ],
      updatedAtMs,
    });

    expect(
      speakAt('2027-01-11T08:15+01:00', buildStopSchedule([line2]), board)[0],
    ).toBe('Line 2 to Grand Port, cancelled');
  });

  it('lists once the trip at which a response ends, then continues', () => {
    const departure = buildDeparture(2, 'Grand Port', '08:20', {
      id: 'bus:2-08:20/20829/0',
    });
    const board = {
      ...buildBoard({ departures: [departure], updatedAtMs }),
      coverage: {
        untilMs: Date.parse(departure.scheduledAt),
        destinations: [],
      },
    };

    expect(
      speakAt(
        '2027-01-11T08:15+01:00',
        buildStopSchedule([line2]),
        board,
      ).slice(0, 2),
    ).toEqual([
      'Line 2 to Grand Port, in 5 minutes',
      'Line 2 to Grand Port, at 09:20',
    ]);
  });

  it("ends a response's headway when its period does", () => {
    const board = buildBoard({
      departures: [buildDeparture(3, 'Gare', '06:00', { headwayMin: 6 })],
      updatedAtMs,
    });

    expect(
      speakAt(
        '2027-01-11T08:45+01:00',
        buildStopSchedule([headwayLine]),
        board,
      )[0],
    ).toBe('Line 3 to Gare, about every 10 minutes, starting at 16:00');
  });
});
