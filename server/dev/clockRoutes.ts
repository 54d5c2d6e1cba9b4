import { Router } from 'express';
import { DateTime } from 'luxon';
import * as z from 'zod';
import type { AdjustableClock } from './adjustableClock.js';

const MORNING_HOUR = 8;
const FRIDAY = 5;

interface ClockDependencies {
  clock: AdjustableClock;
  timeZone: string;
  pollFeeds: () => Promise<void>;
}

const clockUpdateSchema = z.object({
  time: z.iso.datetime({ offset: true }).nullable(),
});

function findNextWeekdayMorning(now: DateTime): DateTime {
  let morning = now.set({ hour: MORNING_HOUR }).startOf('hour');
  while (morning <= now || morning.weekday > FRIDAY) {
    morning = morning.plus({ days: 1 });
  }
  return morning;
}

export function createClockRouter({
  clock,
  timeZone,
  pollFeeds,
}: ClockDependencies): Router {
  const router = Router();

  router.get('/clock', (_request, response) => {
    const now = DateTime.fromJSDate(clock.getCurrentTime(), { zone: timeZone });
    response.json({
      time: now.toISO(),
      offsetMs: clock.getOffsetMs(),
      nextWeekdayMorning: findNextWeekdayMorning(now).toISO(),
    });
  });

  router.put('/clock', async (request, response) => {
    const { time } = clockUpdateSchema.parse(request.body);
    clock.setTime(time === null ? null : new Date(time));
    await pollFeeds();
    response.sendStatus(204);
  });

  return router;
}
