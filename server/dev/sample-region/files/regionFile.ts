import type {
  ProductConfig,
  Region,
} from '../../../src/region/regionSchema.js';
import {
  OPERATORS,
  SUPPORT_CONTACTS,
  TIME_ZONE,
} from '../description/operators.js';

const MINUTES_PER_DAY = 24 * 60;

const PRODUCTS: ProductConfig[] = [
  {
    id: 'single',
    name: { en: 'Single ticket', fr: 'Ticket 1 voyage' },
    type: 'single',
    priceCents: 150,
    trips: 1,
    validityMin: 60,
    storeProductId: 'app.rivelac.single',
  },
  {
    id: 'multi',
    name: { en: '10-trip ticket', fr: 'Ticket 10 voyages' },
    type: 'multi',
    priceCents: 1200,
    trips: 10,
    validityMin: 60,
    storeProductId: 'app.rivelac.multi',
  },
  {
    id: 'day',
    name: { en: 'Day pass', fr: 'Pass journée' },
    type: 'day',
    priceCents: 400,
    trips: 1,
    validityMin: MINUTES_PER_DAY,
    storeProductId: 'app.rivelac.day',
  },
  {
    id: 'month',
    name: { en: 'Monthly pass', fr: 'Pass mensuel' },
    type: 'month',
    priceCents: 3200,
    trips: 1,
    validityMin: 30 * MINUTES_PER_DAY,
    storeProductId: 'app.rivelac.month',
  },
];

export function buildRegion(
  feedBaseUrl: string,
  hasAlertFeeds: boolean,
): Region {
  const getAlertsUrl = (feedId: string): string | undefined =>
    hasAlertFeeds ? `${feedBaseUrl}/${feedId}/alerts` : undefined;

  return {
    name: 'Grand Lac',
    timeZone: TIME_ZONE,
    currency: 'EUR',
    boundarySource: 'municipalities.geojson',
    osmSource: 'streets.osm.json',
    elevationSource: 'elevation.tif',
    transitFeeds: [
      {
        id: 'bus',
        gtfsSource: 'bus',
        tripUpdatesUrl: `${feedBaseUrl}/bus/trip-updates`,
        vehiclePositionsUrl: `${feedBaseUrl}/bus/vehicle-positions`,
        alertsUrl: getAlertsUrl('bus'),
        fare: { productId: 'single' },
      },
      {
        id: 'train',
        gtfsSource: 'train',
        tripUpdatesUrl: `${feedBaseUrl}/train/trip-updates`,
        alertsUrl: getAlertsUrl('train'),
        fare: { baseCents: 120, centsPerKm: 18 },
      },
      {
        id: 'carpool',
        gtfsSource: 'carpool',
        fare: { baseCents: 0, centsPerKm: 0 },
      },
      { id: 'ondemand', gtfsSource: 'ondemand', fare: { productId: 'single' } },
    ],
    gbfsFeeds: [
      { id: 'bikes', url: `${feedBaseUrl}/bikes/gbfs.json` },
      { id: 'cars', url: `${feedBaseUrl}/cars/gbfs.json` },
    ],
    carpoolStopsSource: 'carpool-stops.csv',
    ticketOutletsSource: 'outlets.csv',
    taxi: {
      ...OPERATORS.taxi,
      baseCents: 300,
      centsPerKm: 220,
      pickupDelayMin: 10,
    },
    support: SUPPORT_CONTACTS,
    products: PRODUCTS,
    operatorUrlSchemes: [],
    attributions: [
      {
        name: 'OpenStreetMap contributors',
        licence: 'ODbL 1.0',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'GeoNames',
        licence: 'CC BY 4.0',
        url: 'https://www.geonames.org',
      },
      {
        name: 'Base Adresse Nationale, Etalab',
        licence: 'Licence Ouverte 2.0',
        url: 'https://adresse.data.gouv.fr',
      },
    ],
  };
}
