import { Readable } from 'node:stream';
import { type CsvRow, readCsv, type SkipReason } from '../csv/readCsv.js';
import type { ArchiveFile, GtfsArchive } from './archive.js';
import type { GtfsProgress, GtfsReport } from './types.js';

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

    const { rowCount, skipped } = await readCsv(
      Readable.from(this.readWithProgress(fileName, file)),
      { fileName, requiredColumns, loadRow },
    );
    this.report.rowCounts[fileName] = rowCount;
    this.report.skipped.push(...skipped);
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
