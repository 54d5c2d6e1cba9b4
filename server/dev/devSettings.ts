import * as z from 'zod';
import { resolveUserPath } from '../src/cli/userPath.js';
import { formatZodError } from '../src/utils/formatZodError.js';
import { InputError } from '../src/InputError.js';
import { LOOPBACK_HOST } from './httpListener.js';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const devSettingsSchema = z
  .object({
    DEV_HOST: z.string().optional(),
    PORT: portSchema.default(4000),
    DEV_CONTROL_PORT: portSchema.default(4001),
    PREVIEW_PORT: portSchema.default(8081),
    DEV_START_TIME: z.iso.datetime({ offset: true }).optional(),
    DEV_ALERT_FEEDS: z.stringbool().default(true),
    REGION_FILE: z.string().optional(),
  })
  .transform(variables => ({
    // An empty host would bind every interface.
    host: variables.DEV_HOST || LOOPBACK_HOST,
    apiPort: variables.PORT,
    controlPort: variables.DEV_CONTROL_PORT,
    previewPort: variables.PREVIEW_PORT,
    startTime: variables.DEV_START_TIME
      ? new Date(variables.DEV_START_TIME)
      : null,
    hasAlertFeeds: variables.DEV_ALERT_FEEDS,
    regionFilePath: variables.REGION_FILE
      ? resolveUserPath(variables.REGION_FILE)
      : undefined,
  }));

export function parseDevSettings(
  environment: NodeJS.ProcessEnv,
): z.output<typeof devSettingsSchema> {
  const result = devSettingsSchema.safeParse(environment);
  if (!result.success) {
    throw new InputError(formatZodError(result.error));
  }
  return result.data;
}
