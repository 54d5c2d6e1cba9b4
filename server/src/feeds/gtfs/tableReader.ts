import { Readable } from 'node:stream';
import { type CsvRow, readCsv } from '../csv/readCsv.js';
import { recordSkippedRow } from '../skippedRows.js';
import type { ArchiveFile, GtfsArchive } from './archive.js';
import type { GtfsProgress, GtfsReport } from './types.js';

/** Why a row was skipped; undefined for a row that was loaded. */
export type SkipReason = string | undefined;

/** Reads the tables of one archive, and keeps its progress and report. */
export class TableReader {
  readonly report: GtfsReport = { rowCounts: {}, skipped: [] };
  private readBytes = 0;

  constructor(
    private readonly archive: GtfsArchive,
    private readonly onProgress?: (progress: GtfsProgress) => void,
  ) {}

  hasFile(fileName: string): boolean {
    return this.archive.files.has(fileName);
  }

  /** An absent file has no rows. */
  async readTable(
    fileName: string,
    requiredColumns: string[],
    loadRow: (row: CsvRow) => SkipReason,
  ): Promise<void> {
    const file = this.archive.files.get(fileName);
    if (!file) {
      return;
    }

    let rowCount = 0;
    await readCsv(Readable.from(this.readWithProgress(fileName, file)), {
      fileName,
      requiredColumns,
      onRow: row => {
        rowCount += 1;
        const skipReason = loadRow(row);
        if (skipReason !== undefined) {
          recordSkippedRow(
            this.report.skipped,
            fileName,
            skipReason,
            row.lineNumber,
          );
        }
      },
    });
    this.report.rowCounts[fileName] = rowCount;
  }

  private async *readWithProgress(
    fileName: string,
    file: ArchiveFile,
  ): AsyncGenerator<Buffer> {
    for await (const chunk of await file.openStream()) {
      this.readBytes += chunk.length;
      this.onProgress?.({
        fileName,
        fraction: this.readBytes / this.archive.sizeBytes,
      });
      yield chunk;
    }
  }
}
