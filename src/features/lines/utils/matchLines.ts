import type { Line } from '../types';

const LINE_PREFIX_PATTERN = /^(ligne|line|bus|train)/;

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/\s/g, '');
}

/** The lines whose short name is `text`, alone or after a word such as "ligne". */
export function matchLines(lines: Line[], text: string): Line[] {
  const query = normalizeName(text);
  const names = [query, query.replace(LINE_PREFIX_PATTERN, '')];

  return lines.filter(line => names.includes(normalizeName(line.shortName)));
}
