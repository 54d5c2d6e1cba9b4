import Papa from 'papaparse';

/** File contents by file name. */
export type FileSet = Record<string, string>;

export type CsvRow = Record<string, string | number>;

/** The keys of the first row are the header. */
export function formatCsv(rows: CsvRow[]): string {
  return `${Papa.unparse(rows, { newline: '\n' })}\n`;
}
