import express, { type Express } from 'express';
import type { Clock } from '../src/clock.js';

/** Runs at the real speed, at an offset from the real time. */
export interface AdjustableClock extends Clock {
  getOffsetMs(): number;
  /** Null returns to the real time. */
  setTime(time: Date | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    getOffsetMs: () => offsetMs,
    setTime(time) {
      offsetMs = time ? time.getTime() - Date.now() : 0;
    },
  };
}

/** The app corrects its clock by the Date header, which Node would fill with the real time. */
export function addDateHeader(app: Express, clock: Clock): Express {
  return express().use((_request, response, next) => {
    response.set('Date', clock.getCurrentTime().toUTCString());
    next();
  }, app);
}
