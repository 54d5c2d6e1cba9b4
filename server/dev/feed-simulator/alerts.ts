import type { transit_realtime } from '#gtfs-realtime';
import type { DateTime } from 'luxon';
import type { Language } from '../../src/model/language.js';
import { createSlug } from '../sample-region/slug.js';
import { toLocalTime } from '../sample-region/transit/calendar.js';
import { Alert, toEpochSeconds, type FeedEntity } from './feedMessage.js';

const FRIDAY = 5;
const SUNDAY = 7;

/** The current alert announces this, and the trip updates skip the stop. */
export const ROADWORKS = { lineId: '2', stopName: 'Liberté' };

function buildTranslatedString(
  texts: Record<Language, string>,
): transit_realtime.ITranslatedString {
  return {
    translation: Object.entries(texts).map(([language, text]) => ({
      language,
      text,
    })),
  };
}

/** Local midnight of the first `weekday` after today. */
function findNextWeekday(now: Date, weekday: number): DateTime {
  const today = toLocalTime(now).startOf('day');
  return today.plus({ days: ((weekday - today.weekday + 6) % 7) + 1 });
}

export function buildCurrentAlert(now: Date): FeedEntity {
  const friday = findNextWeekday(now, FRIDAY);
  const { lineId, stopName } = ROADWORKS;

  return {
    id: `line-${lineId}-roadworks`,
    alert: {
      activePeriod: [
        {
          start: friday.minus({ days: 11 }).set({ hour: 5 }).toSeconds(),
          end: friday.set({ hour: 18 }).toSeconds(),
        },
      ],
      informedEntity: [{ routeId: lineId, stopId: createSlug(stopName) }],
      cause: Alert.Cause.CONSTRUCTION,
      effect: Alert.Effect.NO_SERVICE,
      severityLevel: Alert.SeverityLevel.WARNING,
      headerText: buildTranslatedString({
        fr: `Ligne ${lineId} déviée jusqu’à vendredi`,
        en: `Line ${lineId} diverted until Friday`,
      }),
      descriptionText: buildTranslatedString({
        fr: `L’arrêt ${stopName} n’est pas desservi pendant les travaux. Reportez-vous à l’arrêt Casino, à 5 min à pied.`,
        en: `${stopName} is not served during roadworks. Use Casino, 5 min away.`,
      }),
    },
  };
}

export function buildUpcomingAlert(now: Date): FeedEntity {
  const sunday = findNextWeekday(now, SUNDAY);

  return {
    id: 'sunday-track-works',
    alert: {
      activePeriod: [
        {
          start: sunday.set({ hour: 5 }).toSeconds(),
          end: sunday.set({ hour: 13 }).toSeconds(),
        },
      ],
      informedEntity: [{ routeId: 'albens' }],
      cause: Alert.Cause.MAINTENANCE,
      effect: Alert.Effect.NO_SERVICE,
      severityLevel: Alert.SeverityLevel.SEVERE,
      headerText: buildTranslatedString({
        fr: 'Aucun train dimanche matin',
        en: 'No trains on Sunday morning',
      }),
      descriptionText: buildTranslatedString({
        fr: 'Des cars remplacent les trains entre Aix-les-Bains et Albens. Prévoyez 25 min de plus.',
        en: 'Coaches replace trains between Aix-les-Bains and Albens. Allow 25 min more.',
      }),
    },
  };
}

/** An open-ended alert that starts at `now`. */
export function buildInjectedAlert(
  { id, title, routeIds }: { id: string; title: string; routeIds: string[] },
  now: Date,
): FeedEntity {
  return {
    id,
    alert: {
      activePeriod: [{ start: toEpochSeconds(now) }],
      informedEntity: routeIds.map(routeId => ({ routeId })),
      effect: Alert.Effect.SIGNIFICANT_DELAYS,
      headerText: { translation: [{ text: title }] },
    },
  };
}
