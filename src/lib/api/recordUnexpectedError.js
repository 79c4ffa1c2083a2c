import { ApiError } from './ApiError';

/**
 * Handles the failure of background work that its next trigger repeats. An ApiError is expected
 * whenever the server cannot be reached; any other `error` is reported.
 */
export function recordUnexpectedError(crashReporter, error) {
  if (!(error instanceof ApiError)) crashReporter.recordError(error);
}
