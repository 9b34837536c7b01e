import type { ErrorBody } from '@/types/api';

/** The server responded with an error status. `message` is written for the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, body: Partial<ErrorBody> | undefined) {
    // A proxy's error page has none of the ErrorBody properties.
    super(body?.message ?? 'Something went wrong on our side. Try again in a moment.');
    this.status = status;
    this.code = body?.code ?? 'unknown';
    this.fields = body?.fields ?? {};
  }
}

/** No response arrived, so the server may or may not have processed the request. */
export class ConnectionError extends Error {
  constructor() {
    super("Can't connect. Check your connection and try again.");
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}
