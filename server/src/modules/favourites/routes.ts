import { Router } from 'express';
import {
  getSession,
  requireSession,
  type SessionDependencies,
} from '../auth/authentication.js';
import {
  createFavourite,
  deleteFavourite,
  listFavourites,
  reorderFavourites,
  updateFavourite,
} from './favouriteService.js';
import {
  favouriteCreationSchema,
  favouriteOrderSchema,
  favouritePathSchema,
  favouriteUpdateSchema,
  type FavouriteCreation,
} from './schemas.js';
import {
  serializeFavourite,
  type TimetableLookups,
} from './serializeFavourite.js';

/** Replaces a platform's id with its stop's, so that one stop cannot be saved twice. */
function normalizeStopId(
  creation: FavouriteCreation,
  lookups: TimetableLookups,
): FavouriteCreation {
  if (creation.kind !== 'stop') {
    return creation;
  }
  const stop = lookups.findStop(creation.refId);
  return stop ? { ...creation, refId: stop.id } : creation;
}

export function createFavouritesRouter(
  dependencies: SessionDependencies & TimetableLookups,
): Router {
  const { database } = dependencies;
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.get('/favourites', authenticate, async (request, response) => {
    const rows = await listFavourites(database, getSession(request).userId);
    response.json({
      favourites: rows.map(row => serializeFavourite(row, dependencies)),
    });
  });

  router.post('/favourites', authenticate, async (request, response) => {
    const creation = favouriteCreationSchema.parse(request.body);
    const { row, isCreated } = await createFavourite(
      database,
      getSession(request).userId,
      normalizeStopId(creation, dependencies),
    );
    response
      .status(isCreated ? 201 : 200)
      .json(serializeFavourite(row, dependencies));
  });

  router.put('/favourites/order', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const { ids } = favouriteOrderSchema.parse(request.body);
    const rows = await reorderFavourites(database, userId, ids);
    response.json({
      favourites: rows.map(row => serializeFavourite(row, dependencies)),
    });
  });

  router.patch('/favourites/:id', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const { id } = favouritePathSchema.parse(request.params);
    const update = favouriteUpdateSchema.parse(request.body);
    const row = await updateFavourite(database, userId, id, update);
    response.json(serializeFavourite(row, dependencies));
  });

  router.delete('/favourites/:id', authenticate, async (request, response) => {
    const { id } = favouritePathSchema.parse(request.params);
    await deleteFavourite(database, getSession(request).userId, id);
    response.status(204).end();
  });

  return router;
}
