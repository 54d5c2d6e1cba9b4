import { pipeline } from 'node:stream/promises';
import { parse } from 'csv-parse';
import Papa from 'papaparse';
import type { CsvHeader } from './findHeader.js';

type CsvFormat = Pick<CsvHeader, 'delimiter' | 'newline'>;
type RecordListener = (fields: string[]) => void;

/** Cuts `chunks` again, so that each but the last ends with `newline`. */
async function* alignChunksToLines(
  chunks: AsyncIterable<string>,
  newline: string,
): AsyncGenerator<string> {
  let partialLine = '';

  for await (const chunk of chunks) {
    const endIndex = chunk.lastIndexOf(newline) + 1;
    if (endIndex > 0) {
      yield partialLine + chunk.slice(0, endIndex);
      partialLine = '';
    }
    partialLine += chunk.slice(endIndex);
  }

  if (partialLine !== '') {
    yield partialLine;
  }
}

async function* prependChunk(
  chunk: string,
  remainder: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield chunk;
  yield* remainder;
}

function parseWithRelaxedQuotes(
  chunks: AsyncIterable<string>,
  { delimiter, newline }: CsvFormat,
  onRecord: RecordListener,
): Promise<void> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', newline],
    relax_column_count: true,
    relax_quotes: true,
    // Unlike reading from the stream, this receives every record that precedes an error.
    on_record(fields) {
      onRecord(fields);
      return null;
    },
  });

  return pipeline(chunks, parser.resume());
}

/**
 * Calls `onRecord` for each record, blank ones included. An unquoted last field may end with "\r".
 * Rejects with csv-parse's CSV_QUOTE_NOT_CLOSED if the text ends inside a quoted field.
 *
 * Papa Parse shortens an import by a quarter or more, but merges rows after a field such as
 * "Lycée "Marlioz"". So csv-parse reads on from the first chunk in which Papa Parse reports a quote error.
 */
export async function parseRecords(
  chunks: AsyncIterable<string>,
  format: CsvFormat,
  onRecord: RecordListener,
): Promise<void> {
  const { delimiter, newline } = format;
  const alignedChunks = alignChunksToLines(chunks, newline);

  for await (const chunk of alignedChunks) {
    const { data, errors } = Papa.parse<string[]>(chunk, {
      delimiter,
      newline,
    });
    if (errors.length > 0) {
      const remainder = prependChunk(chunk, alignedChunks);
      await parseWithRelaxedQuotes(remainder, format, onRecord);
      return;
    }

    // Papa Parse reads an empty record after the final newline.
    const records = chunk.endsWith(newline) ? data.slice(0, -1) : data;
    records.forEach(fields => onRecord(fields));
  }
}
