import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { favourites } from '../../db/schema/favourites.js';
import { HttpProblem } from '../../http/problem.js';
import { lockUser } from '../auth/authentication.js';
import {
  MAX_FAVOURITE_COUNT,
  type FavouriteCreation,
  type FavouriteUpdate,
} from './schemas.js';
import type { FavouriteTarget } from '../../model/favourite.js';
import { getTargetKey } from './targetKey.js';

export type FavouriteRow = typeof favourites.$inferSelect;

function matchFavourite(userId: string, id: string): SQL | undefined {
  return and(eq(favourites.userId, userId), eq(favourites.id, id));
}

function createNotFoundProblem(id: string): HttpProblem {
  return new HttpProblem(
    404,
    'favourite_not_found',
    `No favourite has id ${id}`,
  );
}

function assertAlertAllowed(
  { kind }: FavouriteTarget,
  alertOn: boolean | undefined,
): void {
  if (alertOn && kind !== 'line') {
    throw new HttpProblem(
      422,
      'alert_requires_line',
      `alertOn needs a favourite of kind line, got ${kind}`,
    );
  }
}

/** An undefined `icon` leaves `target` unchanged. */
function applyIcon(
  target: FavouriteTarget,
  icon: FavouriteUpdate['icon'],
): FavouriteTarget {
  if (icon === undefined) {
    return target;
  }
  if (target.kind !== 'place') {
    throw new HttpProblem(
      422,
      'icon_requires_place',
      `icon needs a favourite of kind place, got ${target.kind}`,
    );
  }
  return { ...target, icon };
}

/** An undefined `schedule` leaves `target` unchanged. */
function applySchedule(
  target: FavouriteTarget,
  schedule: FavouriteUpdate['schedule'],
): FavouriteTarget {
  if (schedule === undefined) {
    return target;
  }
  if (target.kind !== 'journey') {
    throw new HttpProblem(
      422,
      'schedule_requires_journey',
      `schedule needs a favourite of kind journey, got ${target.kind}`,
    );
  }
  return { ...target, schedule };
}

function assertInsertable(rows: FavouriteRow[], id: string | undefined): void {
  if (rows.some(row => row.id === id)) {
    throw new HttpProblem(
      409,
      'favourite_id_taken',
      `id ${id} belongs to a favourite with another target`,
    );
  }
  if (rows.length >= MAX_FAVOURITE_COUNT) {
    throw new HttpProblem(
      409,
      'favourite_limit_reached',
      `A user can have at most ${MAX_FAVOURITE_COUNT} favourites`,
    );
  }
}

async function shiftFavourites(
  transaction: Transaction,
  userId: string,
  startIndex: number,
  offset: 1 | -1,
): Promise<void> {
  await transaction
    .update(favourites)
    .set({ order: sql`${favourites.order} + ${offset}` })
    .where(
      and(eq(favourites.userId, userId), gte(favourites.order, startIndex)),
    );
}

export function listFavourites(
  database: Database | Transaction,
  userId: string,
): Promise<FavouriteRow[]> {
  return database
    .select()
    .from(favourites)
    .where(eq(favourites.userId, userId))
    .orderBy(favourites.order);
}

/** Returns the existing row, unchanged, if the user has already saved the same target. */
export function createFavourite(
  database: Database,
  userId: string,
  { id, label, alertOn, order: requestedOrder, ...target }: FavouriteCreation,
): Promise<{ row: FavouriteRow; isCreated: boolean }> {
  assertAlertAllowed(target, alertOn);
  const targetKey = getTargetKey(target);

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const rows = await listFavourites(transaction, userId);
    const existingRow = rows.find(row => row.targetKey === targetKey);
    if (existingRow) {
      return { row: existingRow, isCreated: false };
    }
    assertInsertable(rows, id);

    const order = Math.min(requestedOrder ?? rows.length, rows.length);
    await shiftFavourites(transaction, userId, order, 1);
    const [row] = await transaction
      .insert(favourites)
      .values({ id, userId, label, alertOn, order, target, targetKey })
      .returning();
    return { row, isCreated: true };
  });
}

export function updateFavourite(
  database: Database,
  userId: string,
  id: string,
  { icon, schedule, ...columns }: FavouriteUpdate,
): Promise<FavouriteRow> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const [row] = await transaction
      .select()
      .from(favourites)
      .where(matchFavourite(userId, id));
    if (!row) {
      throw createNotFoundProblem(id);
    }
    assertAlertAllowed(row.target, columns.alertOn);

    const target = applySchedule(applyIcon(row.target, icon), schedule);
    const update = { ...columns, target };
    await transaction
      .update(favourites)
      .set(update)
      .where(matchFavourite(userId, id));
    return { ...row, ...update };
  });
}

export function deleteFavourite(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const [row] = await transaction
      .delete(favourites)
      .where(matchFavourite(userId, id))
      .returning();
    if (!row) {
      throw createNotFoundProblem(id);
    }

    await shiftFavourites(transaction, userId, row.order, -1);
  });
}

/** Favourites missing from `ids` keep their index, so a client can reorder one kind, or a stale list. */
export function reorderFavourites(
  database: Database,
  userId: string,
  ids: string[],
): Promise<FavouriteRow[]> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const rows = await listFavourites(transaction, userId);
    const listedRows = rows.filter(row => ids.includes(row.id));
    const knownIds = ids.filter(id => rows.some(row => row.id === id));
    for (const [index, id] of knownIds.entries()) {
      await transaction
        .update(favourites)
        .set({ order: listedRows[index].order })
        .where(matchFavourite(userId, id));
    }

    return listFavourites(transaction, userId);
  });
}
