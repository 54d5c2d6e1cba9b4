import * as z from 'zod';
import { instantSchema } from '../../http/schemas.js';
import { feedScopedIdSchema } from '../../model/ids.js';
import type { CompactSchedule, StopDirectory } from '../../model/schedule.js';
import { stopSchema } from '../stops/schemas.js';

const MAX_VERSION_LENGTH = 64;

const dateSchema = z.string().meta({ format: 'date' });
const versionSchema = z.string().meta({
  description:
    "A hash of content. content is null when this equals the request's version.",
});

export const stopDirectorySchema = z
  .object({
    version: versionSchema,
    content: z
      .object({
        stops: z.array(
          stopSchema
            .omit({ lines: true })
            .extend({ lineIds: z.array(z.string()) })
            .meta({ id: 'DirectoryStop' }),
        ),
      })
      .nullable(),
  })
  .meta({ id: 'StopDirectory' }) satisfies z.ZodType<StopDirectory>;

const calendarSchema = z
  .object({
    firstDate: dateSchema,
    endAt: instantSchema.meta({
      description:
        'Every departure from firstDate up to this instant is in the schedule.',
    }),
    days: z
      .array(
        z.object({
          date: dateSchema,
          startAt: instantSchema.meta({
            description: 'Noon minus 12 hours, from which trips count.',
          }),
          serviceIndexes: z.array(z.int()),
        }),
      )
      .meta({
        description:
          'Begins before firstDate, for the trips that run past midnight.',
      }),
  })
  .meta({ id: 'ScheduleCalendar' });

const patternSchema = z
  .object({
    lineId: z.string(),
    directionId: z.int().nullable(),
    calls: z.array(
      z.object({
        stopId: z.string(),
        platformId: z.string(),
        platformCode: z.string().nullable(),
        position: z.int(),
        headsign: z.string(),
      }),
    ),
    timings: z.array(z.array(z.int())).meta({
      description: "Seconds from a trip's start to each of calls.",
    }),
    tripIds: z.array(z.string()),
    startIntervalSeconds: z.array(z.int()).meta({
      description:
        "From the previous trip's start. The first counts from the day's startAt.",
    }),
    timingIndexes: z.array(z.int()),
    serviceIndexes: z.array(z.int()),
    headways: z.array(
      z.object({
        tripIndex: z.int(),
        headwayMin: z.int(),
        periodSeconds: z.int(),
      }),
    ),
  })
  .meta({
    id: 'SchedulePattern',
    description:
      'Trips with the same calls. tripIds, startIntervalSeconds, timingIndexes and serviceIndexes have one element a trip.',
  });

const contentSchema = z
  .object({
    stops: z.array(
      z.object({
        stop: stopSchema,
        omittedDestinations: z
          .array(z.object({ lineId: z.string(), headsign: z.string() }))
          .meta({ description: 'They leave from stop but are in no pattern.' }),
      }),
    ),
    patterns: z.array(patternSchema),
  })
  .meta({ id: 'ScheduleContent' });

export const scheduleSchema = z
  .object({
    calendar: calendarSchema,
    version: versionSchema,
    content: contentSchema.nullable(),
  })
  .meta({ id: 'Schedule' }) satisfies z.ZodType<CompactSchedule>;

export const schedulePathSchema = z.object({ id: feedScopedIdSchema });

export const versionQuerySchema = z.object({
  version: z.string().max(MAX_VERSION_LENGTH).optional(),
});

export const scheduleQuerySchema = versionQuerySchema.extend({
  date: z.iso
    .date()
    .refine(date => date.startsWith('20'), 'year must be between 2000 and 2099')
    .optional(),
});
