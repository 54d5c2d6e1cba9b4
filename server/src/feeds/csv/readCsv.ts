import type { Readable } from 'node:stream';
import { CsvError } from 'csv-parse';
import { getErrorMessage, InputError } from '../../InputError.js';
import { recordSkippedRow, type SkippedRows } from '../skippedRows.js';
import { decodeText } from './decodeText.js';
import { type CsvHeader, findHeader } from './findHeader.js';
import { parseRecords } from './parseRecords.js';

/** With relax_quotes, a quoted field that has bare quotes inside keeps its enclosing ones. */
const ENCLOSED_QUOTATION_PATTERN = /^"((?:[^"]*\s)?"\S.*)"$/;

export class CsvRow {
  constructor(
    /** 1-based. A line break inside a quoted field is not counted. */
    readonly lineNumber: number,
    private readonly fields: string[],
    private readonly fieldIndexByColumn: Map<string, number>,
  ) {}

  /** The trimmed value of `column`, given in lower case; '' if the file has no such column. */
  get(column: string): string {
    const fieldIndex = this.fieldIndexByColumn.get(column);
    const value =
      fieldIndex === undefined ? '' : (this.fields[fieldIndex] ?? '').trim();
    return value.startsWith('"')
      ? value.replace(ENCLOSED_QUOTATION_PATTERN, '$1')
      : value;
  }

  /** The value of `column`, with a decimal point or comma; null if it is blank or not a number. */
  getNumber(column: string): number | null {
    const text = this.get(column);
    if (text === '') {
      return null;
    }

    const value = Number(text.includes(',') ? text.replace(',', '.') : text);
    return Number.isFinite(value) ? value : null;
  }
}

/** Why a row was skipped; undefined for a row that was loaded. */
export type SkipReason = string | undefined;

export interface CsvReport {
  /** Includes the skipped rows. */
  rowCount: number;
  skipped: SkippedRows[];
}

interface CsvOptions {
  /** Names the input in error messages. */
  fileName: string;
  /** At least one. The header is the first line that has them all, in any letter case. */
  requiredColumns: string[];
  loadRow: (row: CsvRow) => SkipReason;
}

/** An unquoted delimiter inside a value shifts the later fields. One trailing delimiter is harmless. */
function hasExtraFields(fields: string[], { columns }: CsvHeader): boolean {
  return (
    fields.length > columns.length + 1 ||
    Boolean(fields.at(columns.length)?.trim())
  );
}

/** An unclosed quote that a later row's quote ends would merge the rows between them. */
function hasMergedRows(fields: string[]): boolean {
  return fields.some(field => field.startsWith('"') && /[\r\n]/.test(field));
}

function createQuoteError(fileName: string, lineNumber: number): InputError {
  return new InputError(
    `${fileName} line ${lineNumber}: unbalanced double quote`,
  );
}

async function parseRows(
  body: AsyncIterable<string>,
  header: CsvHeader,
  { fileName, loadRow }: CsvOptions,
): Promise<CsvReport> {
  const fieldIndexByColumn = new Map(
    header.columns.map((column, index) => [column, index]),
  );
  const report: CsvReport = { rowCount: 0, skipped: [] };
  let lineNumber = header.lineNumber;

  function handleRow(fields: string[]): void {
    if (hasMergedRows(fields)) {
      throw createQuoteError(fileName, lineNumber);
    }

    const skipReason = hasExtraFields(fields, header)
      ? `more fields than the header (quote values that contain ${JSON.stringify(header.delimiter)})`
      : loadRow(new CsvRow(lineNumber, fields, fieldIndexByColumn));

    report.rowCount += 1;
    if (skipReason !== undefined) {
      recordSkippedRow(report.skipped, fileName, skipReason, lineNumber);
    }
  }

  try {
    await parseRecords(body, header, fields => {
      lineNumber += 1;
      if (fields.some(field => field.trim() !== '')) {
        handleRow(fields);
      }
    });
  } catch (error) {
    throw error instanceof CsvError && error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? createQuoteError(fileName, lineNumber + 1)
      : error;
  }
  return report;
}

async function* readBody(
  head: string,
  header: CsvHeader,
  remainder: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield head
    .split(header.newline)
    .slice(header.lineNumber)
    .join(header.newline);
  yield* remainder;
}

/**
 * Streams the rows below the header of a comma, semicolon or tab separated file to `loadRow`.
 * Title rows above the header and empty rows are ignored; a blank file has no rows.
 */
export async function readCsv(
  stream: Readable,
  options: CsvOptions,
): Promise<CsvReport> {
  const { fileName, requiredColumns } = options;
  const chunks = decodeText(stream);

  try {
    const { value: head = '' } = await chunks.next();
    if (head.trim() === '') {
      return { rowCount: 0, skipped: [] };
    }

    const header = findHeader(head, fileName, requiredColumns);
    return await parseRows(readBody(head, header, chunks), header, options);
  } catch (error) {
    if (error instanceof InputError) {
      throw error;
    }
    throw new InputError(`${fileName}: ${getErrorMessage(error)}`, {
      cause: error,
    });
  } finally {
    await chunks.return(undefined);
  }
}
