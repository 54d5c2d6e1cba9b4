const REPORTED_LINE_COUNT = 5;

export interface SkippedRows {
  fileName: string;
  reason: string;
  count: number;
  firstLineNumbers: number[];
}

/** Counts one row in the entry of `skipped` for its file and reason. */
export function recordSkippedRow(
  skipped: SkippedRows[],
  fileName: string,
  reason: string,
  lineNumber: number,
): void {
  let rows = skipped.find(
    entry => entry.fileName === fileName && entry.reason === reason,
  );
  if (!rows) {
    rows = { fileName, reason, count: 0, firstLineNumbers: [] };
    skipped.push(rows);
  }

  rows.count += 1;
  if (rows.count <= REPORTED_LINE_COUNT) {
    rows.firstLineNumbers.push(lineNumber);
  }
}

/** The first line of each entry of `skipped`, for an error message. */
export function listSkipCauses(skipped: SkippedRows[]): string[] {
  return skipped.map(
    ({ fileName, firstLineNumbers, reason }) =>
      `${fileName} line ${firstLineNumbers[0]}: ${reason}`,
  );
}
