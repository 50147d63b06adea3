import { isAxiosError } from 'axios';

interface ErrorBody {
  code?: unknown;
  message?: unknown;
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's machine-readable reason, such as `householdFull`. */
export function getErrorCode(error: unknown): string | undefined {
  const code = getErrorBody(error)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** True when the request got no response: no connection, or a timeout. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns a sentence for the screen. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) return 'We couldn’t reach Punnet. Check your connection and try again.';
  const message = getErrorBody(error)?.message;
  return typeof message === 'string' ? message : 'Something went wrong. Please try again.';
}
