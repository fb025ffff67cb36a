const MAX_LISTED_PROBLEM_COUNT = 10;

/** A source was readable, but its content must not replace the last good data. */
export class UnsoundDataError extends Error {
  override readonly name = 'UnsoundDataError';

  constructor(problems: readonly string[]) {
    const omittedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
    const suffix = omittedCount > 0 ? `; and ${omittedCount} more` : '';
    super(problems.slice(0, MAX_LISTED_PROBLEM_COUNT).join('; ') + suffix);
  }
}

export function assertNoProblems(problems: readonly string[]): void {
  if (problems.length > 0) throw new UnsoundDataError(problems);
}
