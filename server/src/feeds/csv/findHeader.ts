import { parse } from 'csv-parse/sync';
import { InputError } from '../../InputError.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE_NUMBER = 20;

export interface CsvHeader {
  /** Trimmed and in lower case, with "_" between words. */
  columns: string[];
  delimiter: string;
  newline: '\n' | '\r';
  lineNumber: number;
}

function parseColumns(line: string, delimiter: string): string[] {
  const [fields = []] = parse(line.trimEnd(), {
    delimiter,
    relax_quotes: true,
    skip_records_with_error: true,
  });
  return fields.map(field =>
    field.replaceAll('"', '').trim().toLowerCase().replace(/\s+/g, '_'),
  );
}

/** Finds the line of `head`, and the delimiter, that give every one of `requiredColumns`. */
export function findHeader(
  head: string,
  fileName: string,
  requiredColumns: string[],
): CsvHeader {
  const newline = head.includes('\n') ? '\n' : '\r';
  const lines = head.split(newline, MAX_HEADER_LINE_NUMBER);
  let fewestMissingColumns = requiredColumns;

  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = parseColumns(line, delimiter);
      const missingColumns = requiredColumns.filter(
        column => !columns.includes(column.toLowerCase()),
      );

      if (missingColumns.length === 0) {
        return { columns, delimiter, newline, lineNumber: lineIndex + 1 };
      }
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns;
      }
    }
  }

  throw new InputError(
    `${fileName}: missing required column ${fewestMissingColumns.join(', ')}`,
  );
}
