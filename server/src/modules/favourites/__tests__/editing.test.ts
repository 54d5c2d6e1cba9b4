import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createFavouritesClient } from './favouritesClient.js';

const { database } = await createTestDatabase();

/** A user whose favourites are the lines A, B and C. */
async function createUserWithLines() {
  const user = await createFavouritesClient(database);
  const ids: Record<string, string> = {};
  for (const label of ['A', 'B', 'C']) {
    const { body } = await user.createFavourite({
      kind: 'line',
      refId: `bus:${label}`,
      label,
    });
    ids[label] = body.id;
  }
  return { user, ids };
}

function formatOrder(favourites) {
  return favourites.map(({ order, label }) => `${order}:${label}`).join(' ');
}

describe('PATCH /favourites/:id', () => {
  it.each([{ label: 'Commute' }, { alertOn: true }])(
    'changes only %j',
    async update => {
      const { user, ids } = await createUserWithLines();
      const [first, second, third] = await user.listFavourites();

      await user
        .updateFavourite(ids.B, update)
        .expect(200, { ...second, ...update });

      expect(await user.listFavourites()).toEqual([
        first,
        { ...second, ...update },
        third,
      ]);
    },
  );

  it('rejects an update without a field', async () => {
    const { user, ids } = await createUserWithLines();

    await user.updateFavourite(ids.A, {}).expect(400);
  });

  it('rejects alertOn for a place', async () => {
    const user = await createFavouritesClient(database);
    const { body: place } = await user.createFavourite({
      kind: 'place',
      label: 'Home',
      lat: 45.7,
      lon: 5.9,
    });

    const { body } = await user.updateFavourite(place.id, { alertOn: true });

    expect(body).toMatchObject({ status: 422, code: 'alert_requires_line' });
  });

  it.each([
    [{ icon: 'work' }, 'work'],
    [{ icon: null }, null],
    [{ label: 'Flat' }, 'home'],
  ])(
    'applies %j to a home place, whose icon is then %s',
    async (update, expectedIcon) => {
      const user = await createFavouritesClient(database);
      const { body: place } = await user.createFavourite({
        kind: 'place',
        label: 'Home',
        icon: 'home',
        lat: 45.7,
        lon: 5.9,
      });

      await user.updateFavourite(place.id, update).expect(200);

      expect(await user.listFavourites()).toMatchObject([
        { icon: expectedIcon, lat: 45.7 },
      ]);
    },
  );

  it('rejects an icon for a line', async () => {
    const { user, ids } = await createUserWithLines();

    const { body } = await user.updateFavourite(ids.A, { icon: 'home' });

    expect(body).toMatchObject({ status: 422, code: 'icon_requires_place' });
  });
});

describe('the schedule of a journey', () => {
  const schedule = { weekdays: [1, 2, 5], kind: 'arriveBy', time: '08:45' };
  const journeyFixture = {
    kind: 'journey',
    label: 'Work',
    journeyQuery: {
      origin: { kind: 'currentPosition' },
      destination: {
        kind: 'place',
        name: 'Technolac',
        locality: null,
        lat: 45.64,
        lon: 5.87,
      },
      modes: null,
      stepFree: false,
      hasOwnBike: false,
    },
  };

  it.each([
    [{ label: 'Office' }, schedule],
    [
      { schedule: { ...schedule, time: '00:05' } },
      { ...schedule, time: '00:05' },
    ],
    [{ schedule: null }, null],
  ])('after the update %j is %j', async (update, expectedSchedule) => {
    const user = await createFavouritesClient(database);
    const { body: journey } = await user.createFavourite({
      ...journeyFixture,
      schedule,
    });

    await user.updateFavourite(journey.id, update).expect(200);

    expect(await user.listFavourites()).toMatchObject([
      { schedule: expectedSchedule },
    ]);
  });

  it.each([
    { weekdays: [] },
    { weekdays: [0] },
    { weekdays: [1, 1] },
    { time: '24:00' },
    { time: '8:45' },
    { time: '08:45:00' },
  ])('is rejected with %j', async fields => {
    const user = await createFavouritesClient(database);

    await user
      .createFavourite({
        ...journeyFixture,
        schedule: { ...schedule, ...fields },
      })
      .expect(400);
  });

  it('is rejected for a line', async () => {
    const { user, ids } = await createUserWithLines();

    const { body } = await user.updateFavourite(ids.A, { schedule });

    expect(body).toMatchObject({
      status: 422,
      code: 'schedule_requires_journey',
    });
  });
});

describe('DELETE /favourites/:id', () => {
  it('leaves no gap in the order', async () => {
    const { user, ids } = await createUserWithLines();

    await user.deleteFavourite(ids.B).expect(204);

    expect(formatOrder(await user.listFavourites())).toBe('0:A 1:C');
  });

  it('is undone by posting the deleted favourite', async () => {
    const { user, ids } = await createUserWithLines();
    await user.updateFavourite(ids.B, { alertOn: true });
    const expectedFavourites = await user.listFavourites();
    await user.deleteFavourite(ids.B).expect(204);

    await user.createFavourite(expectedFavourites[1]).expect(201);

    expect(await user.listFavourites()).toEqual(expectedFavourites);
  });

  it('restores at the end when the list has become shorter than order', async () => {
    const { user, ids } = await createUserWithLines();
    const favourites = await user.listFavourites();
    await user.deleteFavourite(ids.C);
    await user.deleteFavourite(ids.B);

    await user.createFavourite(favourites[2]).expect(201);

    expect(formatOrder(await user.listFavourites())).toBe('0:A 1:C');
  });
});

describe('PUT /favourites/order', () => {
  it('stores the given order', async () => {
    const { user, ids } = await createUserWithLines();

    await user.reorderFavourites([ids.C, ids.A, ids.B]).expect(200);

    expect(formatOrder(await user.listFavourites())).toBe('0:C 1:A 2:B');
  });

  it('keeps the index of an unlisted favourite', async () => {
    const { user, ids } = await createUserWithLines();

    const { body } = await user.reorderFavourites([ids.C, ids.A]);

    expect(formatOrder(body.favourites)).toBe('0:C 1:B 2:A');
  });

  it('ignores the id of a deleted favourite', async () => {
    const { user, ids } = await createUserWithLines();
    await user.deleteFavourite(ids.B);

    const { body } = await user.reorderFavourites([ids.B, ids.C, ids.A]);

    expect(formatOrder(body.favourites)).toBe('0:C 1:A');
  });

  it('rejects a repeated id', async () => {
    const { user, ids } = await createUserWithLines();

    await user.reorderFavourites([ids.A, ids.A.toUpperCase()]).expect(400);
  });
});

describe('isolation between users', () => {
  it("does not list another user's favourites", async () => {
    await createUserWithLines();

    const otherUser = await createFavouritesClient(database);

    expect(await otherUser.listFavourites()).toEqual([]);
  });

  it("does not change another user's favourites through their ids", async () => {
    const { user, ids } = await createUserWithLines();
    const expectedFavourites = await user.listFavourites();
    const otherUser = await createFavouritesClient(database);

    await otherUser.updateFavourite(ids.A, { label: 'X' }).expect(404);
    await otherUser.deleteFavourite(ids.A).expect(404);
    await otherUser
      .reorderFavourites([ids.C, ids.A])
      .expect(200, { favourites: [] });
    await otherUser
      .createFavourite({ ...expectedFavourites[0], label: 'X' })
      .expect(201);

    expect(await user.listFavourites()).toEqual(expectedFavourites);
  });
});
