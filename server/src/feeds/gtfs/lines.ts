import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import type { GtfsRoute } from './types.js';
import type { LineMode, Line } from '../../model/transit.js';
import { toScopedId } from '../../model/ids.js';

extend([a11yPlugin]);

const DEFAULT_COLORS: Record<LineMode, string> = {
  bus: '#475569',
  train: '#1E3A8A',
  ondemand: '#6D28D9',
  carpool: '#0F766E',
};
const WHITE = '#FFFFFF';
const BLACK = '#000000';

const nameCollator = new Intl.Collator('en', { numeric: true });

function parseColor(text: string): string | null {
  // A spreadsheet reads 006600 as a number and saves it as 6600.
  const paddedText = /^\d+$/.test(text) ? text.padStart(6, '0') : text;
  const match = /^#?([0-9a-f]{6})$/i.exec(paddedText);
  return match && `#${match[1].toUpperCase()}`;
}

/** Black reaches a contrast of 4.5:1 on every colour on which white does not. */
function chooseTextColor(color: string, feedTextColor: string | null): string {
  const candidates = [feedTextColor ?? WHITE, WHITE];
  return (
    candidates.find(candidate => colord(candidate).isReadable(color)) ?? BLACK
  );
}

export function createLine(feedId: string, route: GtfsRoute): Line {
  const color = parseColor(route.color) ?? DEFAULT_COLORS[route.mode];

  return {
    id: toScopedId(feedId, route.id),
    shortName: route.shortName || route.longName || route.id,
    longName: route.longName,
    mode: route.mode,
    color,
    textColor: chooseTextColor(color, parseColor(route.textColor)),
  };
}

/** Display order: line 2 precedes line 10. */
export function compareLines(first: Line, second: Line): number {
  return nameCollator.compare(first.shortName, second.shortName);
}
