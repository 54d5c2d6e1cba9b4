/** Runs a command's main function. A failure prints its message and sets exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
