import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { getErrorMessage, InputError } from '../../InputError.js';
import { decodeText } from './decodeText.js';
import { type CsvHeader, findHeader } from './findHeader.js';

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
    return fieldIndex === undefined
      ? ''
      : (this.fields[fieldIndex] ?? '').trim();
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

export interface CsvOptions {
  /** Names the input in error messages. */
  fileName: string;
  /** At least one. The header is the first line that has them all, in any letter case. */
  requiredColumns: string[];
  onRow: (row: CsvRow) => void;
}

function parseRows(
  body: Readable,
  header: CsvHeader,
  { fileName, onRow }: CsvOptions,
): Promise<void> {
  const fieldIndexByColumn = new Map(
    header.columns.map((column, index) => [column, index]),
  );
  let lineNumber = header.lineNumber;

  function handleChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    // An error past the last row concerns a partial row, which the next chunk parses again.
    const errorRowIndex = errors[0]?.row ?? data.length;
    if (errorRowIndex < data.length) {
      throw new InputError(
        `${fileName} line ${lineNumber + errorRowIndex + 1}: unbalanced double quote`,
      );
    }

    for (const fields of data) {
      lineNumber += 1;
      if (fields.some(field => field.trim() !== '')) {
        onRow(new CsvRow(lineNumber, fields, fieldIndexByColumn));
      }
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter: header.delimiter,
      newline: header.newline,
      chunk: handleChunk,
      complete: () => resolve(),
      error: reject,
    });
  });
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
 * Streams the rows below the header of a comma, semicolon or tab separated file to `onRow`.
 * Title rows above the header and empty rows are ignored; a blank file has no rows.
 */
export async function readCsv(
  stream: Readable,
  options: CsvOptions,
): Promise<void> {
  const { fileName, requiredColumns } = options;
  const chunks = decodeText(stream, fileName);

  try {
    const { value: head = '' } = await chunks.next();
    if (head.trim() !== '') {
      const header = findHeader(head, fileName, requiredColumns);
      await parseRows(
        Readable.from(readBody(head, header, chunks)),
        header,
        options,
      );
    }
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
