import type { Refusal } from '@dancecard/domain/refusal';

export const NEEDS_CONNECTION = 'Needs connection';

export class ApiError extends Error {
  constructor(
    /** 0 when our server gave no answer. */
    readonly status: number,
    readonly refusal: Refusal,
  ) {
    super(refusal.message);
  }

  /** The same request may work later, and may even have worked already. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 401 || this.status === 429 || this.status >= 500;
  }
}

export const noAnswer = (): ApiError => new ApiError(0, { code: 'offline', message: NEEDS_CONNECTION });

/** What to tell the user about anything that was thrown. */
export function refusalOf(error: unknown): Refusal {
  return error instanceof ApiError ? error.refusal : { code: 'unexpected', message: 'Something went wrong. Try again' };
}
