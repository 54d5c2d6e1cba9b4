import type { SkippedRows } from '../feeds/skippedRows.js';

export type ImportProgressListener = (step: string, detail?: string) => void;

export interface ImportReportSection {
  title: string;
  /** By the label of what was loaded. */
  counts: Record<string, number>;
  notes: string[];
  skipped: SkippedRows[];
}

export interface ImportReport {
  regionName: string;
  datasetId: number;
  sections: ImportReportSection[];
}

export function formatPercentage(fraction: number): string {
  return `${Math.floor(fraction * 100)} %`;
}

function formatSkippedRows({
  fileName,
  reason,
  count,
  firstLineNumbers,
}: SkippedRows): string {
  const lineNumbers = [
    ...firstLineNumbers,
    ...(count > firstLineNumbers.length ? ['…'] : []),
  ];
  return `Skipped ${count} in ${fileName}: ${reason} (line ${lineNumbers.join(', ')})`;
}

function formatSection({
  title,
  counts,
  notes,
  skipped,
}: ImportReportSection): string[] {
  const countList = Object.entries(counts).map(
    ([label, count]) => `${label} ${count.toLocaleString('en')}`,
  );
  const details = [...notes, ...skipped.map(formatSkippedRows)];
  return [
    `  ${title}: ${countList.join('; ')}`,
    ...details.map(detail => `    ${detail}`),
  ];
}

export function formatImportReport({
  regionName,
  datasetId,
  sections,
}: ImportReport): string {
  return [
    `Imported ${regionName} as dataset ${datasetId}.`,
    ...sections.flatMap(formatSection),
  ].join('\n');
}
