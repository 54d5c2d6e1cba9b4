import * as z from 'zod';
import { feedScopedIdSchema } from '../../model/ids.js';
import { alertSchema } from '../alerts/schemas.js';

/** Per response and per acknowledgement, so that one request can acknowledge a whole response. */
export const MAX_NOTIFICATION_COUNT = 50;

export const notificationListSchema = z
  .object({ notifications: z.array(alertSchema).max(MAX_NOTIFICATION_COUNT) })
  .meta({ id: 'NotificationList' });

export const acknowledgementSchema = z
  .object({
    alertIds: z.array(feedScopedIdSchema).min(1).max(MAX_NOTIFICATION_COUNT),
  })
  .meta({ id: 'NotificationAcknowledgement' });
