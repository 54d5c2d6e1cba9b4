import { CARPOOL_PARKS, TICKET_OUTLETS } from '../description/places.js';
import { toCoordinate } from '../geometry/point.js';
import { createSlug } from '../slug.js';
import { findMunicipalityName } from '../town/settlements.js';
import { formatCsv } from './fileSet.js';

export function formatOutletsCsv(): string {
  return formatCsv(
    TICKET_OUTLETS.map(([name, point, openingHours]) => ({
      id: createSlug(name),
      name,
      ...toCoordinate(point),
      opening_hours: openingHours,
    })),
  );
}

/** Columns of the French national schema for carpool sites. */
export function formatCarpoolStopsCsv(): string {
  return formatCsv(
    CARPOOL_PARKS.map(([name, point, spaceCount]) => {
      const { lat, lon } = toCoordinate(point);
      return {
        id_lieu: createSlug(name),
        nom_lieu: name,
        com_lieu: findMunicipalityName(point),
        type: 'Aire de covoiturage',
        ouvert: 'true',
        Xlong: lon,
        Ylat: lat,
        nbre_pl: spaceCount,
      };
    }),
  );
}
