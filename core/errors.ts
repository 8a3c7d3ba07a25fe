/** The HTTP status of each error code. */
export const ERROR_STATUS = {
  invalid: 400,
  wrong_code: 400,
  unauthorized: 401,
  account_deleted: 401,
  premium_required: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  limit_exceeded: 409,
  gone: 410,
  too_large: 413,
  unsupported_media: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** An expected refusal. `message` is for developers; the app translates `code` for users. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}
