/** Prints the outcome of `assertCondition`. A failure sets the exit code and lets the other checks run. */
export function runCheck(title: string, assertCondition: () => void): void {
  try {
    assertCondition();
    console.log(`PASS ${title}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAIL ${title}\n${error instanceof Error ? error.message : error}`);
  }
}
