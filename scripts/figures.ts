/** One line of a benchmark's result. */
export interface Figure {
  text: string;
  /** Undefined for a figure without a target. */
  isTargetMet?: boolean;
}

export function getPercentile(values: number[], percent: number): number {
  return [...values].sort((first, second) => first - second)[
    Math.ceil((values.length * percent) / 100) - 1
  ];
}

function getVerdict({ isTargetMet }: Figure): string {
  if (isTargetMet === undefined) {
    return '    ';
  }
  return isTargetMet ? 'pass' : 'FAIL';
}

/** Sets exit code 1 when a figure misses its target. */
export function printFigures(figures: Figure[]): void {
  for (const figure of figures) {
    console.log(`${getVerdict(figure)}  ${figure.text}`);
  }
  if (figures.some(({ isTargetMet }) => isTargetMet === false)) {
    process.exitCode = 1;
  }
}
