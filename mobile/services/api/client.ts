import type { ErrorBody, ErrorCode } from '@pawmanac/core/errors';
import { SECOND_MS } from '@pawmanac/core/limits';
import { create, isAxiosError, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export type ApiClient = AxiosInstance;

/** Every failed call rejects with this. `offline` means that no reply from the API arrived. */
export class RequestError extends Error {
  readonly code: ErrorCode | 'offline';

  constructor(code: ErrorCode | 'offline', message: string) {
    super(message);
    this.code = code;
  }
}

function toRequestError(error: unknown): RequestError {
  const body = isAxiosError<{ error?: ErrorBody } | undefined>(error)
    ? error.response?.data?.error
    : undefined;
  return body?.code ? new RequestError(body.code, body.message) : new RequestError('offline', String(error));
}

interface ClientOptions {
  apiUrl: string;
  token?: string;
  onUnauthorized?: () => void;
  onAccountDeleted?: () => void;
}

export function createApiClient({
  apiUrl,
  token,
  onUnauthorized,
  onAccountDeleted,
}: ClientOptions): ApiClient {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (cause: unknown) => {
    const error = toRequestError(cause);
    if (error.code === 'unauthorized') onUnauthorized?.();
    if (error.code === 'account_deleted') onAccountDeleted?.();
    throw error;
  });
  return client;
}
