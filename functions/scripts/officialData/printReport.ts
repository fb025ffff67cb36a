/** Prints the lines of a command's report, or its error as one message with exit code 1. */
export function printReport(report: Promise<string[]>): void {
  report.then(
    (lines) => console.log(lines.join('\n')),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}
