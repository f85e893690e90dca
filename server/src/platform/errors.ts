import type { FieldErrors, Refusal } from '@dancecard/domain/refusal';

/** A refusal with its HTTP status. Anything else that is thrown is our own fault. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly refusal: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(refusal.message);
  }
}

export const invalid = (message: string, fields?: FieldErrors): HttpError =>
  new HttpError(400, { code: 'invalid', message, fields });

export const unauthenticated = (message = 'Sign in again'): HttpError =>
  new HttpError(401, { code: 'unauthenticated', message });

export const forbidden = (message: string): HttpError => new HttpError(403, { code: 'forbidden', message });

export const notFound = (what: string): HttpError =>
  new HttpError(404, { code: 'not_found', message: `${what} not found` });

export const conflict = (code: string, message: string): HttpError => new HttpError(409, { code, message });

export const tooLarge = (message: string): HttpError => new HttpError(413, { code: 'too_large', message });

export const unavailable = (message: string): HttpError => new HttpError(503, { code: 'unavailable', message });

const STATUS_BY_CODE: Record<string, number> = { invalid: 400, forbidden: 403 };

/** Throws what a domain rule refused. */
export function enforce(refusal: Refusal | null): void {
  if (refusal) throw new HttpError(STATUS_BY_CODE[refusal.code] ?? 409, refusal);
}
