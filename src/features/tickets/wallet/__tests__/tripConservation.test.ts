import fc from 'fast-check';
import { setFakePaymentOutcome } from '../../../../../dev/fakes/billing';
import {
  startRealServer,
  type RealServer,
} from '../../../../../dev/testing/realServer';
import { MINUTE_MS } from '../../../../constants/time';
import { createDeviceSimulator, type NetworkFault } from './deviceSimulator';

const TIMEOUT_MS = 300_000;

// Repeated values are weights.
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'buy',
    'buyAndSync',
    'activate',
    'activate',
    'activate',
    'sync',
    'sync',
    'syncAndActivate',
    'disconnect',
    'connect',
    'connect',
    'restart',
  ),
  elapsedMin: fc.constantFrom(1, 61, 61),
  faults: fc.array(
    fc.constantFrom<NetworkFault>(
      'none',
      'none',
      'none',
      'none',
      'lostRequest',
      'lostResponse',
    ),
    { maxLength: 5 },
  ),
  paymentOutcome: fc.constantFrom(
    'succeed',
    'succeed',
    'succeed',
    'settleLate',
    'refuse',
    'cancel',
  ),
  productId: fc.constantFrom('single', 'multi'),
  qty: fc.integer({ min: 1, max: 3 }),
  ticketIndex: fc.nat(20),
  travellerCount: fc.constantFrom(1, 1, 1, 4),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Device = Awaited<ReturnType<typeof createDeviceSimulator>>;

/** What the device must hold, counted from the results of the user's actions. */
interface ExpectedTrips {
  downloaded: number;
  used: number;
}

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
}, TIMEOUT_MS);

afterAll(() => server.stop());

// The server uses the real clock, and lists an expired ticket for 90 days only.
beforeEach(() => jest.setSystemTime(jest.getRealSystemTime()));

async function runStep(device: Device, step: Step, expected: ExpectedTrips) {
  async function activateTicket() {
    if (await device.tryActivateTicket(step.ticketIndex, step.travellerCount)) {
      expected.used += step.travellerCount;
    }
  }

  async function syncWallet() {
    if (await device.trySyncWallet()) {
      expected.downloaded = await device.countSettledTrips();
    }
  }

  const actions = {
    buy: () => device.buyProduct(step.productId, step.qty),
    buyAndSync: () =>
      device.buyProduct(step.productId, step.qty).then(syncWallet),
    activate: activateTicket,
    sync: syncWallet,
    syncAndActivate: () => Promise.all([syncWallet(), activateTicket()]),
    disconnect: () => (device.network.isOnline = false),
    connect: () => (device.network.isOnline = true),
    restart: device.restartApp,
  };

  jest.setSystemTime(Date.now() + step.elapsedMin * MINUTE_MS);
  setFakePaymentOutcome(step.paymentOutcome);
  device.network.nextFaults = [...step.faults];
  await actions[step.action]();
}

async function assertTripsConserved(device: Device, expected: ExpectedTrips) {
  const serverTrips = await device.countServerTrips();

  expect(await device.countDeviceTrips()).toEqual({
    used: expected.used,
    left: expected.downloaded - expected.used,
  });
  expect(serverTrips.used + serverTrips.left).toBe(
    await device.countSettledTrips(),
  );
  expect(serverTrips.used).toBeLessThanOrEqual(expected.used);
}

async function assertOneSyncConverges(device: Device, usedTripCount: number) {
  const paidTripCount = [...device.paidTripsByOrderId.values()].reduce(
    (sum, trips) => sum + trips,
    0,
  );
  const expectedTrips = {
    used: usedTripCount,
    left: paidTripCount - usedTripCount,
  };

  jest.setSystemTime(Date.now() + MINUTE_MS);
  Object.assign(device.network, { isOnline: true, nextFaults: [] });
  await device.trySyncWallet();

  expect(await device.countDeviceTrips()).toEqual(expectedTrips);
  expect(await device.countServerTrips()).toEqual(expectedTrips);
}

it(
  'keeps trips used + trips left = trips bought, on the device and on the server',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 80,
      size: 'max',
    });
    let totalUsedTripCount = 0;

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async steps => {
        const device = await createDeviceSimulator(server);
        const expected = { downloaded: 0, used: 0 };

        for (const step of steps) {
          await runStep(device, step, expected);
          await assertTripsConserved(device, expected);
        }
        await assertOneSyncConverges(device, expected.used);
        totalUsedTripCount += expected.used;
      }),
      { seed: 20270111, numRuns: 25, unbiased: true },
    );

    // The property also holds when every action fails.
    expect(totalUsedTripCount).toBeGreaterThan(50);
  },
  TIMEOUT_MS,
);
