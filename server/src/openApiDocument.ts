import { createDocument } from 'zod-openapi';
import { accountPaths } from './modules/account/openApi.js';
import { alertsPaths } from './modules/alerts/openApi.js';
import { authPaths } from './modules/auth/openApi.js';
import { bookingsPaths } from './modules/bookings/openApi.js';
import { devicesPaths } from './modules/devices/openApi.js';
import { favouritesPaths } from './modules/favourites/openApi.js';
import { healthPaths } from './modules/health/openApi.js';
import { linesPaths } from './modules/lines/openApi.js';
import { notificationsPaths } from './modules/notifications/openApi.js';
import { ordersPaths } from './modules/orders/openApi.js';
import { placesPaths } from './modules/places/openApi.js';
import { planPaths } from './modules/plan/openApi.js';
import { poisPaths } from './modules/pois/openApi.js';
import { productsPaths } from './modules/products/openApi.js';
import { regionPaths } from './modules/region/openApi.js';
import { schedulesPaths } from './modules/schedules/openApi.js';
import { stopsPaths } from './modules/stops/openApi.js';
import { ticketsPaths } from './modules/tickets/openApi.js';

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Rivelac API', version: '0.1.0' },
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
    paths: {
      ...healthPaths,
      ...regionPaths,
      ...planPaths,
      ...placesPaths,
      ...stopsPaths,
      ...linesPaths,
      ...poisPaths,
      ...alertsPaths,
      ...schedulesPaths,
      ...authPaths,
      ...accountPaths,
      ...devicesPaths,
      ...favouritesPaths,
      ...notificationsPaths,
      ...bookingsPaths,
      ...productsPaths,
      ...ordersPaths,
      ...ticketsPaths,
    },
  });
}
