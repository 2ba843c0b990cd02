/** An error whose message is written for the runner and shown unchanged. */
export class UserFacingError extends Error {}

/** Returns the message of a `UserFacingError`, else `fallbackMessage`. */
export function getErrorMessage(
  error: unknown,
  fallbackMessage = 'Something went wrong. Try again.',
): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}

/**
 * The app's only log output. It omits the error message, because database and library errors quote
 * their parameters, which can be coordinates or health values.
 */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed with ${error instanceof Error ? error.name : typeof error}`);
}
