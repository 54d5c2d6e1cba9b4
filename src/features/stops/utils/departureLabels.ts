import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import {
  formatAge,
  formatClockTime,
  formatDay,
  formatLongDate,
  getDayOffset,
} from '../../../utils/dateFormat';
import { formatSpokenDuration } from '../../../utils/quantityFormat';
import { joinPhrases } from '../../../utils/textJoin';
import {
  getCountdownMin,
  isScheduledOnly,
  type DeparturePlatform,
  type UpcomingDeparture,
} from './departureRules';

/** "Line 2 to Grand Port, in 3 minutes" */
export function buildDepartureSentence(departure: UpcomingDeparture): string {
  return i18n.t('stops:spoken.departure', {
    line: departure.line.shortName,
    headsign: departure.headsign,
    time: formatSpokenTime(departure),
  });
}

/** The spoken sentence, followed by what the row conveys with marks and colours. */
export function buildDepartureLabel(departure: UpcomingDeparture): string {
  const { isRealtime, isCancelled, delayMin } = departure;
  const isLive = isRealtime && !isCancelled;

  return joinPhrases([
    buildDepartureSentence(departure),
    isLive && i18n.t('stops:spoken.realtime'),
    isLive && formatSpokenDelay(delayMin),
    isScheduledOnly(departure) && i18n.t('realtime.scheduled'),
    formatPlatform(departure),
  ]);
}

/** "Platform B" or "Changed to platform B"; null when there is nothing to say. */
export function formatPlatform({
  platformCode,
  isPlatformChanged,
}: DeparturePlatform): string | null {
  if (!platformCode) {
    return isPlatformChanged ? i18n.t('stops:departure.platformChanged') : null;
  }
  return i18n.t(
    isPlatformChanged
      ? 'stops:departure.newPlatform'
      : 'stops:departure.platform',
    { platformCode },
  );
}

/** "now", "in 3 minutes", "at 14:05", "tomorrow at 06:05", "cancelled" or a headway. */
export function formatSpokenTime(departure: UpcomingDeparture): string {
  const { isCancelled, headwayMin, line, departAtMs, now } = departure;

  if (isCancelled) {
    return i18n.t('stops:spoken.cancelled');
  }
  if (headwayMin !== null) {
    return joinPhrases([
      formatHeadway(line, formatSpokenDuration(headwayMin)),
      departAtMs > now.getTime() &&
        i18n.t('stops:spoken.serviceStart', {
          time: formatSpokenClockTime(departAtMs, now),
        }),
    ]);
  }

  const countdownMin = getCountdownMin(departure);
  if (countdownMin === null) {
    return formatSpokenClockTime(departAtMs, now);
  }
  return countdownMin === 0
    ? i18n.t('stops:spoken.now')
    : i18n.t('stops:spoken.countdown', {
        duration: formatSpokenDuration(countdownMin),
      });
}

/** "delayed by 2 minutes" or "1 minute early"; null when on time. */
export function formatSpokenDelay(delayMin: number): string | null {
  if (delayMin === 0) {
    return null;
  }
  return i18n.t(
    delayMin > 0 ? 'stops:spoken.delayed' : 'stops:departure.early',
    {
      duration: formatSpokenDuration(Math.abs(delayMin)),
    },
  );
}

/** The headway of a carpool line is a usual wait, not an interval between vehicles. */
export function formatHeadway(line: Schemas['Line'], duration: string): string {
  return i18n.t(
    line.mode === 'carpool'
      ? 'stops:headway.usualWait'
      : 'stops:headway.interval',
    { duration },
  );
}

/** "at 14:05" or "tomorrow at 06:05" */
export function formatSpokenClockTime(departAtMs: number, now: Date): string {
  const time = formatClockTime(departAtMs);

  return getDayOffset(departAtMs, now) === 0
    ? i18n.t('stops:spoken.clockTime', { time })
    : i18n.t('stops:spoken.dayAndClockTime', {
        day: formatDay(departAtMs, now, formatLongDate).toLowerCase(),
        time,
      });
}

/** "Updated 3 days ago" */
export function formatSpokenAge(updatedAtMs: number, now: Date): string {
  return i18n.t('age.updated', {
    age: formatAge(updatedAtMs, now, formatSpokenDuration),
  });
}
