import type { ImportProgressListener } from '../dataset/importReport.js';

export interface ProgressDisplay {
  onProgress: ImportProgressListener;
  clearLine(): void;
}

/** Rewrites one line on a terminal. Elsewhere it prints one line for each step. */
export function createProgressDisplay(): ProgressDisplay {
  const output = process.stderr;
  let currentStep = '';

  function clearLine(): void {
    if (output.isTTY) {
      output.cursorTo(0);
      output.clearLine(0);
    }
  }

  function onProgress(step: string, detail = ''): void {
    if (output.isTTY) {
      clearLine();
      output.write(`${step}… ${detail}`.slice(0, output.columns - 1));
    } else if (step !== currentStep) {
      output.write(`${step}…\n`);
    }
    currentStep = step;
  }

  return { onProgress, clearLine };
}
