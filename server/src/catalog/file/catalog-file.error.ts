const MAX_LISTED_PROBLEM_COUNT = 20;

/** A catalogue file that cannot be imported. The message lists what the operator must fix, one problem a line. */
export class CatalogFileError extends Error {
  constructor(...problems: string[]) {
    super(problems.join('\n'));
  }

  static fromProblems(problems: readonly string[]): CatalogFileError {
    const listedProblems = problems.slice(0, MAX_LISTED_PROBLEM_COUNT);
    const omittedCount = problems.length - listedProblems.length;
    return new CatalogFileError(
      ...listedProblems,
      ...(omittedCount > 0 ? [`${omittedCount} more rows have errors.`] : []),
    );
  }
}
