import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeClock } from '../../../../test/fakeClock.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { auditEvents } from '../../../db/schema/auditEvents.js';
import { operatorAlerts } from '../../../db/schema/operatorAlerts.js';
import {
  createOperatorAlertCache,
  listOperatorAlerts,
} from '../../../live/operatorAlerts.js';
import { endAlert, publishAlert } from '../publication.js';

const NOW = new Date('2027-01-11T07:00:00Z');
const LATER = new Date('2027-01-11T08:00:00Z');
const { database } = await createTestDatabase();

beforeEach(async () => {
  await database.delete(operatorAlerts);
  await database.delete(auditEvents);
});

function publishSnow(overrides = {}, now = NOW, replacedId?) {
  const draft = {
    lineIds: ['bus:2'],
    stopIds: [],
    title: { en: 'Snow', fr: 'Neige' },
    body: { en: `No "bus"; it's <closed>`, fr: '' },
    url: null,
    effect: 'noService',
    severity: 'severe',
    activeFrom: now,
    activeTo: null,
    ...overrides,
  };
  return publishAlert(database, draft, now, replacedId);
}

async function listAuditedCommands() {
  const events = await database
    .select()
    .from(auditEvents)
    .orderBy(auditEvents.id);
  return events.map(({ command, details }) => [command, details.alertId]);
}

describe('publishAlert', () => {
  it('stores the text as typed', async () => {
    await publishSnow();

    expect(await listOperatorAlerts(database, NOW)).toMatchObject([
      { body: { en: `No "bus"; it's <closed>` } },
    ]);
  });

  it('changes nothing when it is repeated later', async () => {
    const { alert } = await publishSnow();

    const { outcome } = await publishSnow({}, LATER);

    expect(outcome).toBe('unchanged');
    expect(await listAuditedCommands()).toEqual([['publish-alert', alert.id]]);
  });

  it('publishes one of two concurrent repetitions', async () => {
    await Promise.all([publishSnow(), publishSnow()]);

    expect(await listOperatorAlerts(database, NOW)).toHaveLength(1);
  });

  it('publishes the same text for another period', async () => {
    await publishSnow();

    expect((await publishSnow({ activeFrom: LATER })).outcome).toBe(
      'published',
    );
  });

  it('keeps the id of the alert that it replaces', async () => {
    const { alert } = await publishSnow();

    await publishSnow({ activeTo: LATER }, NOW, alert.id);

    expect(await listOperatorAlerts(database, NOW)).toMatchObject([
      { id: alert.id, activeTo: LATER },
    ]);
  });

  it('gives a new id to an alert that had ended', async () => {
    const { alert } = await publishSnow();
    await endAlert(database, alert.id, NOW);

    expect((await publishSnow()).alert.id).not.toBe(alert.id);
  });
});

describe('endAlert', () => {
  it('withdraws an upcoming alert and records it', async () => {
    const { alert } = await publishSnow({ activeFrom: LATER });

    await endAlert(database, alert.id, NOW);

    expect(await listOperatorAlerts(database, LATER)).toEqual([]);
    expect((await listAuditedCommands()).at(-1)).toEqual([
      'end-alert',
      alert.id,
    ]);
  });

  it('accepts an id in capitals', async () => {
    const { alert } = await publishSnow();

    await endAlert(database, alert.id.toUpperCase(), NOW);

    expect(await listOperatorAlerts(database, NOW)).toEqual([]);
  });

  it('lists the current alerts for an unknown id', async () => {
    const { alert } = await publishSnow();

    await expect(endAlert(database, 'snow', NOW)).rejects.toThrow(
      `has the id snow. They are:\n  ${alert.id}  Snow`,
    );
  });

  it('refuses an alert whose period is over', async () => {
    const { alert } = await publishSnow({ activeTo: LATER });

    await expect(endAlert(database, alert.id, LATER)).rejects.toThrow(
      'There is none.',
    );
  });
});

describe('the cache of a process', () => {
  async function createLoadedCache() {
    await publishSnow();
    const cache = createOperatorAlertCache(
      database,
      createFakeClock(NOW.toISOString()),
    );
    await cache.refreshAlerts();
    return cache;
  }

  async function failRefreshes(cache, failureCount) {
    const mockQuery = vi
      .spyOn(database.$client, 'query')
      .mockRejectedValue(new Error('Connection terminated'));
    await Promise.allSettled(
      Array.from({ length: failureCount }, cache.refreshAlerts),
    );
    mockQuery.mockRestore();
  }

  it('keeps its array while no alert changes', async () => {
    const cache = await createLoadedCache();
    const alerts = cache.listAlerts();

    await cache.refreshAlerts();

    expect(cache.listAlerts()).toBe(alerts);
  });

  it.each([
    [5, false],
    [6, true],
  ])(
    'keeps its alerts after %i failed refreshes, with isUnavailable %s',
    async (failureCount, isUnavailable) => {
      const cache = await createLoadedCache();

      await failRefreshes(cache, failureCount);

      expect(cache.listAlerts()).toHaveLength(1);
      expect(cache.isUnavailable()).toBe(isUnavailable);
    },
  );
});
