import {
  ACCESS_WALK,
  buildBusLeg,
  buildStreetLeg,
  BUS,
  BUS_STOPS,
  CONNECTING_BUS,
  createEngineDriver,
  EGRESS_WALK,
  toTimeMs,
} from '../../../../../dev/testing/guidanceEngineDriver';

const LEGS = [ACCESS_WALK, BUS, EGRESS_WALK];

function startAtOrigin(legs = LEGS) {
  return createEngineDriver(legs, [-200, -200], '07:58');
}

function startAtStop(legs = LEGS) {
  const driver = createEngineDriver(legs, [0, 0], '08:05');
  driver.waitUntil('08:08');
  return driver;
}

describe('on foot', () => {
  it('waits for the time to leave', () => {
    const driver = startAtOrigin();

    driver.waitUntil('07:59');

    expect(driver.getStatus().phase).toEqual({
      type: 'beforeDeparture',
      leaveAtMs: toTimeMs('08:00'),
    });
  });

  it('gives the distance to the next turn', () => {
    const driver = startAtOrigin();
    driver.waitUntil('08:00');

    driver.moveTo([-200, -80], '08:01:30');

    expect(driver.getStatus().phase).toMatchObject({
      type: 'street',
      nextTurn: { stepIndex: 1, distanceMeters: expect.closeTo(80, -1) },
    });
  });

  it('announces a turn once, also after a step back', () => {
    const driver = startAtOrigin();

    driver.moveTo([-200, -10], '08:02');
    driver.moveTo([-200, -60], '08:03');
    driver.moveTo([-200, 0], '08:04');

    expect(driver.listCues('turn')).toMatchObject([{ stepIndex: 1 }]);
  });

  it('follows a user who cuts a hairpin bend', () => {
    const hairpin = buildStreetLeg('walk', '08:00', '08:08', [
      [0, 0],
      [300, 0],
      [300, 40],
      [-100, 40],
    ]);
    const driver = createEngineDriver([hairpin], [0, 0], '08:00');

    driver.moveTo([0, 40], '08:00:30');
    driver.moveTo([-20, 40], '08:00:45');

    expect(driver.getStatus().legRemainingMeters).toBeCloseTo(80, -1);
  });

  it('counts the time to spare at the stop', () => {
    const driver = createEngineDriver(LEGS, [0, 0], '08:05');

    driver.waitUntil('08:06');

    expect(driver.getStatus()).toMatchObject({
      phase: { type: 'waiting' },
      nextBoarding: { legIndex: 1, spareMs: 120_000 },
    });
  });

  it("does not take a walk along the line's street for boarding", () => {
    const driver = createEngineDriver(LEGS, [0, 0], '08:00');

    driver.moveTo([200, 0], '08:03');

    expect(driver.getStatus().phase.type).toBe('waiting');
  });

  it('ends at the destination', () => {
    const driver = startAtStop();

    driver.moveTo([2400, 0], '08:16');
    driver.moveTo([2400, 300], '08:20');

    expect(driver.getStatus()).toMatchObject({
      phase: { type: 'arrived' },
      isEnded: true,
    });
  });
});

describe('before a line without a shape', () => {
  const straightBus = buildBusLeg([
    ['08:08', [0, 0]],
    ['08:14', [3000, 0]],
  ]);
  const legs = [ACCESS_WALK, straightBus];

  it('does not take a first fix 250 m from the stop for waiting', () => {
    const driver = createEngineDriver(legs, [0, -250], '08:01');

    driver.waitUntil('08:02');

    expect(driver.getStatus().legIndex).toBe(0);
  });

  it('warns a user who leaves the walk 250 m from the stop', () => {
    const driver = startAtOrigin(legs);

    driver.moveTo([0, -250], '08:03');

    expect(driver.getStatus().problem).toEqual({
      type: 'offRoute',
      legIndex: 0,
    });
  });

  it('does not take a late walker beside the line for a passenger', () => {
    const driver = createEngineDriver(legs, [150, -200], '08:08');

    driver.waitUntil('08:09');

    expect(driver.getStatus().legIndex).toBe(0);
  });

  it('follows a bus that leaves the stop away from the straight line', () => {
    const driver = startAtStop(legs);

    driver.moveTo([300, -300], '08:09');

    expect(driver.getStatus()).toMatchObject({
      phase: { type: 'onBoard' },
      problem: null,
    });
  });

  it('finds a user who boarded during an outage, 250 m from the straight line', () => {
    const driver = startAtOrigin(legs);
    driver.moveTo([-200, 0], '08:03');
    driver.skipTo([1500, -250], '08:11');

    driver.moveTo([1600, -250], '08:11:12');

    expect(driver.getStatus().phase.type).toBe('onBoard');
  });
});

describe('on board', () => {
  it('counts the remaining stops', () => {
    const driver = startAtStop();

    driver.moveTo([900, 0], '08:11');

    expect(driver.getStatus().phase).toMatchObject({
      type: 'onBoard',
      nextStopIndex: 1,
      remainingStopCount: 3,
    });
  });

  it('cues two stops before, and not yet one', () => {
    const driver = startAtStop();

    driver.moveTo([1500, 0], '08:13');

    expect(driver.listCues('getOffSoon')).toHaveLength(1);
    expect(driver.listCues('getOff')).toEqual([]);
  });

  it('gives no cue for two stops on a leg of one', () => {
    const driver = startAtStop([buildBusLeg(BUS_STOPS.slice(0, 2))]);

    driver.moveTo([300, 0], '08:09');

    expect(driver.listCues('getOffSoon')).toEqual([]);
    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('holds the last cue until a late bus has left the previous stop', () => {
    const driver = startAtStop();
    driver.moveTo([1800, 0], '08:20');
    driver.waitUntil('08:25');
    expect(driver.listCues('getOff')).toEqual([]);

    driver.moveTo([2000, 0], '08:25:30');

    expect(driver.listCues('getOff')).toMatchObject([{ legIndex: 1 }]);
  });

  it('does not take 70 m of error at the previous stop for its departure', () => {
    const driver = createEngineDriver(LEGS, [0, 0], '08:08', 30);
    driver.moveTo([1800, 0], '08:14');

    driver.moveTo([1870, 0], '08:14:01');
    driver.waitUntil('08:15');

    expect(driver.listCues('getOff')).toEqual([]);
  });

  it('moves the arrival time with a late bus', () => {
    const driver = startAtStop();

    driver.moveTo([1200, 0], '08:15');

    expect(driver.getStatus().arriveAtMs).toBeCloseTo(toTimeMs('08:23'), -4);
  });

  it('cues in a tunnel from the last known delay', () => {
    const driver = startAtStop();
    driver.waitUntil('08:11');
    driver.moveTo([1500, 0], '08:16');

    driver.skipTo([2300, 0], '08:18:40');

    expect(driver.getStatus().source).toBe('schedule');
    expect(driver.listCues('getOff')[0].timeMs).toBeCloseTo(
      toTimeMs('08:18'),
      -4,
    );
  });

  it('cues on the second pass of a stop that a loop passes twice', () => {
    const driver = startAtStop([
      buildBusLeg([
        ['08:08', [0, 0]],
        ['08:10', [600, 0]],
        ['08:12', [600, 600]],
        ['08:14', [600, 0]],
        ['08:16', [1200, 0]],
      ]),
    ]);
    driver.moveTo([600, 0], '08:10');
    driver.moveTo([600, 600], '08:12');
    driver.moveTo([600, 0], '08:14');
    expect(driver.listCues('getOff')).toEqual([]);

    driver.moveTo([900, 0], '08:15');

    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('does not count a skipped stop', () => {
    const intermediateStops = BUS.trip?.intermediateStops.map(
      (stop, index) => ({ ...stop, cancelled: index === 2 }),
    );
    const driver = startAtStop([buildBusLeg(BUS_STOPS, { intermediateStops })]);

    driver.moveTo([1500, 0], '08:13');

    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('says to stay aboard, and not to get off, where the vehicle continues', () => {
    const continuation = buildBusLeg(
      [
        ['08:16', [2400, 0]],
        ['08:18', [3000, 0]],
      ],
      { staysAboard: true },
    );
    const driver = startAtStop([BUS, continuation]);

    driver.moveTo([2700, 0], '08:17');

    expect(driver.listCues('stayAboard')).toMatchObject([{ legIndex: 1 }]);
    expect(driver.listCues('getOff')).toMatchObject([{ legIndex: 1 }]);
  });

  it('starts in the middle of a leg', () => {
    const driver = createEngineDriver(LEGS, [900, 0], '08:11');

    driver.moveTo([950, 0], '08:11:10');

    expect(driver.getStatus()).toMatchObject({
      legIndex: 1,
      phase: { type: 'onBoard' },
    });
  });

  it('ignores a single fix far ahead', () => {
    const driver = startAtStop();
    driver.moveTo([600, 0], '08:10');

    driver.moveTo([2100, 0], '08:10:01');
    driver.moveTo([610, 0], '08:10:02');

    expect(driver.listCues('getOff')).toEqual([]);
  });

  it('accepts fixes that stay far ahead', () => {
    const driver = startAtStop();

    driver.moveTo([2100, 0], '08:08:01');
    driver.waitUntil('08:08:10');

    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('stores no coordinate', () => {
    const driver = startAtStop();

    driver.moveTo([900, 0], '08:11');

    expect(driver.getStoredProgress()).not.toMatch(/"lat"|"lon"|45\.69/);
  });
});

describe('other modes', () => {
  it('announces the dock of a bike leg', () => {
    const driver = createEngineDriver(
      [
        buildStreetLeg('bike', '08:00', '08:04', [
          [0, 0],
          [1000, 0],
        ]),
      ],
      [0, 0],
      '08:00',
    );

    driver.moveTo([900, 0], '08:03:30');

    expect(driver.listCues('legEnd')).toHaveLength(1);
  });

  it('lets a taxi take other roads', () => {
    const driver = createEngineDriver(
      [
        buildStreetLeg('taxi', '08:00', '08:10', [
          [0, 0],
          [4000, 0],
        ]),
      ],
      [0, 0],
      '08:00',
    );

    driver.moveTo([2000, 0], '08:03');
    driver.moveTo([2000, 2000], '08:06');

    expect(driver.getStatus()).toMatchObject({
      phase: { type: 'onBoard' },
      problem: null,
    });
  });

  it('does not take a walker 250 m from the pickup for waiting', () => {
    const taxi = buildStreetLeg('taxi', '08:08', '08:18', [
      [0, 0],
      [4000, 0],
    ]);
    const driver = createEngineDriver([ACCESS_WALK, taxi], [0, -250], '08:01');

    driver.waitUntil('08:02');

    expect(driver.getStatus().legIndex).toBe(0);
  });

  it('never misses a line without fixed times', () => {
    const driver = startAtStop([buildBusLeg(BUS_STOPS, { headwayMin: 6 })]);

    driver.waitUntil('08:20');

    expect(driver.getStatus()).toMatchObject({
      problem: null,
      nextBoarding: { spareMs: null },
    });
  });
});

describe('without a position', () => {
  it('follows the predicted times', () => {
    const driver = startAtOrigin();

    driver.skipTo([0, 0], '08:11:30');

    expect(driver.getStatus()).toMatchObject({
      source: 'schedule',
      phase: { type: 'onBoard', remainingStopCount: 3 },
      arriveAtMs: toTimeMs('08:20'),
    });
  });

  it('treats an approximate position as none', () => {
    const driver = createEngineDriver(LEGS, [900, 900], '08:00', 2000);

    driver.waitUntil('08:02');

    expect(driver.getStatus()).toMatchObject({
      source: 'schedule',
      problem: null,
    });
  });

  it('lists the cues to schedule', () => {
    expect(startAtOrigin().listFutureCues()).toMatchObject([
      { type: 'leave', timeMs: toTimeMs('08:00') },
      { type: 'board', timeMs: toTimeMs('08:07') },
      { type: 'getOffSoon', timeMs: expect.closeTo(toTimeMs('08:13'), -3) },
      { type: 'getOff', timeMs: expect.closeTo(toTimeMs('08:15'), -3) },
    ]);
  });

  it('ends 15 minutes after the arrival time', () => {
    const driver = startAtOrigin();
    driver.skipTo([0, 0], '08:34');
    expect(driver.getStatus().isEnded).toBe(false);

    driver.skipTo([0, 0], '08:36');

    expect(driver.getStatus().isEnded).toBe(true);
  });

  it('does not board during a short outage at the stop', () => {
    const driver = startAtStop();

    driver.skipTo([0, 0], '08:09:30');

    expect(driver.getStatus().phase.type).toBe('waiting');
  });
});

describe('problems', () => {
  it('warns that a late bus will miss its connection, with no arrival time', () => {
    const driver = startAtStop([BUS, CONNECTING_BUS]);

    driver.moveTo([1200, 0], '08:17');

    expect(driver.getStatus()).toMatchObject({
      problem: { type: 'missedConnection', legIndex: 1 },
      arriveAtMs: null,
    });
  });

  it('reports a departure that is overdue', () => {
    const driver = startAtStop();

    driver.waitUntil('08:14');

    expect(driver.getStatus().problem).toEqual({
      type: 'departureOverdue',
      legIndex: 1,
    });
  });

  it('resumes on the next bus', () => {
    const driver = startAtStop();
    driver.waitUntil('08:28');

    driver.moveTo([2100, 0], '08:35');

    expect(driver.getStatus().problem).toBeNull();
    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('reports a cancelled leg ahead, and schedules no cue for it', () => {
    const driver = startAtOrigin([
      ACCESS_WALK,
      buildBusLeg(BUS_STOPS, { cancelled: true }),
    ]);

    driver.waitUntil('08:01');

    expect(driver.listCues('problem')).toMatchObject([
      { problemType: 'legCancelled', legIndex: 1 },
    ]);
    expect(driver.listFutureCues()).toEqual([]);
  });

  it('reports a passed stop', () => {
    const driver = startAtStop();

    driver.moveTo([2400, 0], '08:16');
    driver.moveTo([2900, 0], '08:17');

    expect(driver.getStatus().problem).toEqual({
      type: 'stopPassed',
      legIndex: 1,
    });
  });

  it('reports leaving the path until the user is back on it', () => {
    const driver = startAtOrigin();
    driver.waitUntil('08:00');
    driver.moveTo([-350, -200], '08:02');
    expect(driver.getStatus().problem).toEqual({
      type: 'offRoute',
      legIndex: 0,
    });

    driver.moveTo([-200, 0], '08:04');

    expect(driver.getStatus().problem).toBeNull();
  });

  it('does not end on board a bus that is an hour late', () => {
    const driver = startAtStop();
    driver.waitUntil('09:18');

    driver.moveTo([1500, 0], '09:23');

    expect(driver.getStatus().isEnded).toBe(false);
  });

  it('ends an hour after the arrival time when the user stays at the stop', () => {
    const driver = startAtStop();

    driver.waitUntil('09:21');

    expect(driver.getStatus().isEnded).toBe(true);
  });
});

describe('after a refresh', () => {
  const movedBus = {
    ...buildBusLeg([
      ['08:25', [2400, 150]],
      ['08:28', [2400, 900]],
    ]),
    from: {
      ...CONNECTING_BUS.from,
      stopId: 'other-platform',
      isPlatformChanged: true,
    },
  };
  const platformWalk = buildStreetLeg('walk', '08:16', '08:18', [
    [2400, 0],
    [2400, 150],
  ]);

  it('repeats no cue when a walk is inserted', () => {
    const driver = startAtStop([BUS, CONNECTING_BUS]);
    driver.moveTo([2100, 0], '08:15');

    driver.refresh([BUS, platformWalk, movedBus]);
    driver.moveTo([2200, 0], '08:15:20');

    expect(driver.listCues('getOff')).toHaveLength(1);
  });

  it('sends a waiting user to the new platform', () => {
    const driver = startAtStop([BUS, CONNECTING_BUS]);
    driver.moveTo([2400, 0], '08:16');
    driver.waitUntil('08:17');

    driver.refresh([BUS, platformWalk, movedBus]);
    driver.waitUntil('08:17:05');

    expect(driver.getStatus()).toMatchObject({
      legIndex: 1,
      phase: { type: 'street' },
    });
    expect(driver.listCues('platformChange')).toMatchObject([{ legIndex: 2 }]);
  });

  it('follows a delay without a position', () => {
    const driver = startAtOrigin([BUS]);
    driver.skipTo([0, 0], '08:09');

    driver.refresh([
      buildBusLeg([
        ['08:13', [0, 0]],
        ['08:21', [2400, 0]],
      ]),
    ]);

    expect(driver.getStatus()).toMatchObject({
      phase: { type: 'waiting' },
      arriveAtMs: toTimeMs('08:21'),
    });
  });
});
