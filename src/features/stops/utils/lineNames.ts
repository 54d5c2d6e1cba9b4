import type { Schemas } from '../../../api/types';

type Line = Schemas['Line'];

export function hasAmbiguousName(line: Line, stopLines: Line[]): boolean {
  return stopLines.some(
    ({ id, shortName }) => id !== line.id && shortName === line.shortName,
  );
}

/** "2", or "TER Lyon – Annecy" when another of `stopLines` has the same short name. */
export function formatLineName(line: Line, stopLines: Line[]): string {
  return hasAmbiguousName(line, stopLines)
    ? `${line.shortName} ${line.longName}`
    : line.shortName;
}
