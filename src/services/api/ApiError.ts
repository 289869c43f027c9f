import type { AxiosResponse } from 'axios';

import { AppError } from '../AppError';
import type { ErrorBody } from './wireTypes';

/**
 * `rejected` is the server's definitive refusal of a request. After `network`, `aborted` and `unexpected`, the server
 * may or may not have applied it. `throttled` means that the server asked for a pause too long to wait for.
 */
export type ApiErrorKind = 'network' | 'aborted' | 'unauthorized' | 'licence' | 'rejected' | 'throttled' | 'unexpected';

const DEFINITIVE_STATUSES = [409, 413, 422];
const GATEWAY_STATUSES = [502, 503, 504];

export class ApiError extends AppError {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
    /** Null unless the response came from our server, as opposed to a proxy. */
    readonly body: ErrorBody | null = null,
  ) {
    super(getErrorCode(kind, status, body), message);
  }
}

/** Returns whether `error` is our server's answer that the resource does not exist or is not granted. */
export function isNotFoundError(error: unknown): error is ApiError & { body: ErrorBody } {
  return error instanceof ApiError && error.status === 404 && error.body !== null;
}

/** Returns the error for a response that is not the expected one. `route` names the request in the message. */
export function createResponseError(route: string, { status, data }: AxiosResponse<unknown>): ApiError {
  const body = parseErrorBody(data);
  const message = body?.reason ?? `${route} returned an unexpected response with status ${status}`;
  return new ApiError(getErrorKind(status, body), message, status, body);
}

function getErrorKind(status: number, body: ErrorBody | null): ApiErrorKind {
  if (status === 401) return 'unauthorized';
  if (status === 403 && body?.code === 'licence') return 'licence';
  if (body !== null && DEFINITIVE_STATUSES.includes(status)) return 'rejected';
  return 'unexpected';
}

function getErrorCode(kind: ApiErrorKind, status: number | null, body: ErrorBody | null): string {
  if (kind !== 'rejected' && kind !== 'unexpected') return kind;
  if (body !== null) return body.code;
  if (status === 429) return 'throttled';
  return status !== null && GATEWAY_STATUSES.includes(status) ? 'unavailable' : 'unexpectedResponse';
}

function parseErrorBody(data: unknown): ErrorBody | null {
  try {
    // A request for an image receives its error body as bytes.
    const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
    const body = (isBinary ? JSON.parse(new TextDecoder().decode(data)) : data) as Partial<ErrorBody> | null;
    return typeof body?.code === 'string' && typeof body.reason === 'string' ? (body as ErrorBody) : null;
  } catch {
    return null;
  }
}
