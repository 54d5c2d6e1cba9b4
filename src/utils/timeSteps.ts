import { MINUTE_MS } from '../constants/time';

export const TIME_STEP_MIN = 15;
const TIME_STEP_MS = TIME_STEP_MIN * MINUTE_MS;

/** The first quarter of an hour after `date`. */
export function getNextTimeStep(date: Date): Date {
  return new Date(
    (Math.floor(date.getTime() / TIME_STEP_MS) + 1) * TIME_STEP_MS,
  );
}

/** The last quarter of an hour before `date`. */
export function getPreviousTimeStep(date: Date): Date {
  return new Date(
    (Math.ceil(date.getTime() / TIME_STEP_MS) - 1) * TIME_STEP_MS,
  );
}
