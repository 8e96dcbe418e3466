/** Prints each distinct problem and fails the process, or prints `successMessage` if there is none. */
export function reportProblems(problems: string[], successMessage: string): void {
  if (problems.length === 0) return console.log(successMessage);
  for (const problem of new Set(problems)) console.error(problem);
  process.exitCode = 1;
}
