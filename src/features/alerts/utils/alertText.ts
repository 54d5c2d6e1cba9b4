import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import { moment } from '../../../i18n/moment';
import {
  formatClockTime,
  formatLongDate,
  formatShortDate,
  getDayOffset,
} from '../../../utils/dateFormat';
import { joinPhrases, joinSentences } from '../../../utils/textJoin';
import { getAlertPhase } from './alertRules';

type Alert = Schemas['Alert'];

/** A network-wide alert names every line, so a card shows and speaks only the first ones. */
export const MAX_CARD_LINE_COUNT = 3;

const DATE_FORMATTERS = {
  period: formatShortDate,
  spokenPeriod: formatLongDate,
};

/** "Until Fri 15 Jan, 18:00" or "Sun 17 Jan, 05:00 – 13:00". A date in another year states the year. */
export function formatAlertPeriod(
  alert: Alert,
  now: Date,
  style: keyof typeof DATE_FORMATTERS = 'period',
): string {
  const { activeFrom, activeTo } = alert;
  const hasStarted = getAlertPhase(alert, now) !== 'upcoming';

  function formatInstant(instant: string): string {
    const date = DATE_FORMATTERS[style](instant);
    const yearSuffix = moment(instant).isSame(now, 'year')
      ? ''
      : ` ${moment(instant).year()}`;
    return `${date}${yearSuffix}, ${formatClockTime(instant)}`;
  }

  const start = formatInstant(activeFrom);
  if (activeTo === null) {
    return hasStarted
      ? i18n.t('alerts:period.indefinite')
      : i18n.t('alerts:period.from', { start });
  }

  const end = formatInstant(activeTo);
  if (hasStarted) {
    return i18n.t('alerts:period.until', { end });
  }
  return getDayOffset(activeTo, activeFrom) === 0
    ? i18n.t(`alerts:${style}.sameDay`, {
        start,
        endTime: formatClockTime(activeTo),
      })
    : i18n.t(`alerts:${style}.range`, { start, end });
}

/** "Line 2", "Lines 1, 2" or "Lines 1, 2, 3 and 9 others". */
export function buildLinesLabel(lines: Schemas['Line'][]): string {
  const names = joinPhrases(
    lines.slice(0, MAX_CARD_LINE_COUNT).map(line => line.shortName),
  );

  return lines.length > MAX_CARD_LINE_COUNT
    ? i18n.t('alerts:truncatedLines', {
        names,
        count: lines.length - MAX_CARD_LINE_COUNT,
      })
    : i18n.t('alerts:lines', { names, count: lines.length });
}

export function buildAlertLabel(alert: Alert, now: Date): string {
  return joinSentences([
    joinPhrases([
      buildLinesLabel(alert.lines),
      i18n.t(`alerts:effects.${alert.effect}`),
    ]),
    alert.title,
    formatAlertPeriod(alert, now, 'spokenPeriod'),
  ]);
}
