import type { ErrorBody, ErrorCode, Route, RouteInput, RouteOutput } from '@/models';

/** `unreachable` means that no answer came from the server. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly field?: string;

  constructor({ code, message, field }: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export interface ApiTransport {
  /** Rejects with an `ApiError`. */
  sendRequest<R extends Route>(
    route: R,
    input: RouteInput<R>,
    token: string | undefined,
  ): Promise<RouteOutput<R>>;
}
