import { Router } from 'express';
import type { Geocoder } from '../../geocoding/geocoder.js';
import {
  type PlaceList,
  placeSearchQuerySchema,
  reverseQuerySchema,
} from './schemas.js';

export function createPlacesRouter(getGeocoder: () => Geocoder): Router {
  const router = Router();

  router.get('/places', (request, response) => {
    const { query, lat, lon, limit } = placeSearchQuerySchema.parse(
      request.query,
    );
    const near =
      lat === undefined || lon === undefined ? undefined : { lat, lon };

    const places = getGeocoder().searchPlaces({ query, near, limit });
    response.json({ places } satisfies PlaceList);
  });

  router.get('/places/reverse', (request, response) => {
    const coordinate = reverseQuerySchema.parse(request.query);
    const geocoder = getGeocoder();

    response.json({
      places: geocoder.reverseGeocode(coordinate),
      isInServiceArea: geocoder.isInServiceArea(coordinate),
    });
  });

  return router;
}
