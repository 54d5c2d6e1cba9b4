import { getLanguage, i18n } from '../i18n';

export const MINUTES_PER_HOUR = 60;
const METERS_PER_KILOMETER = 1000;
const DISTANCE_STEP_METERS = 10;

/** "27 min", "2 h" or "1 h 05". */
export function formatDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);

  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  if (minutes === 0) {
    return i18n.t('duration.hours', { hours });
  }
  return i18n.t('duration.hoursAndMinutes', {
    hours,
    minutes: String(minutes).padStart(2, '0'),
  });
}

/** "27 minutes", "2 hours" or "1 hour 5 minutes". */
export function formatSpokenDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  const spokenHours = i18n.t('duration.spokenHours', { count: hours });
  const spokenMinutes = i18n.t('duration.spokenMinutes', { count: minutes });

  if (hours === 0) {
    return spokenMinutes;
  }
  return minutes === 0 ? spokenHours : `${spokenHours} ${spokenMinutes}`;
}

/** "280 m" or "1.2 km". */
export function formatDistance(distanceMeters: number): string {
  const { isKilometers, count } = roundDistance(distanceMeters);

  return i18n.t(isKilometers ? 'distance.kilometers' : 'distance.meters', {
    count,
  });
}

/** "280 metres" or "1.2 kilometres". */
export function formatSpokenDistance(distanceMeters: number): string {
  const { isKilometers, count } = roundDistance(distanceMeters);

  return i18n.t(
    isKilometers ? 'distance.spokenKilometers' : 'distance.spokenMeters',
    { count },
  );
}

/** "€1.50" or "1,50 €". Without `currency`, an ISO 4217 code, the amount has no symbol. */
export function formatPrice(
  cents: number,
  currency: string | undefined,
): string {
  return (cents / 100).toLocaleString(getLanguage(), {
    style: currency ? 'currency' : 'decimal',
    currency,
    minimumFractionDigits: 2,
  });
}

function splitDuration(durationMin: number): {
  hours: number;
  minutes: number;
} {
  return {
    hours: Math.floor(durationMin / MINUTES_PER_HOUR),
    minutes: durationMin % MINUTES_PER_HOUR,
  };
}

function roundDistance(distanceMeters: number): {
  isKilometers: boolean;
  count: number;
} {
  const stepCount = Math.max(
    1,
    Math.round(distanceMeters / DISTANCE_STEP_METERS),
  );
  const meters = stepCount * DISTANCE_STEP_METERS;

  if (meters < METERS_PER_KILOMETER) {
    return { isKilometers: false, count: meters };
  }
  return {
    isKilometers: true,
    count: Number((meters / METERS_PER_KILOMETER).toFixed(1)),
  };
}
