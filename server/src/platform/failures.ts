import { MAX_BODY_BYTES } from '@dancecard/domain/limits';
import type { Logger } from 'pino';
import { conflict, HttpError, invalid, tooLarge, unavailable } from './errors';

interface Failure extends Error {
  code?: string;
  constraint?: string;
  /** Express and its body parsers set these two. */
  status?: number;
  type?: string;
}

const UNIQUE_VIOLATION = '23505';
const OUTAGE_CODE = /^(08|53|57P|40P01|ECONN|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// pg gives these failures no code.
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** What to tell the caller about anything thrown while serving them. Our own faults are logged. */
export function explainFailure(thrown: unknown, log: Logger): HttpError {
  if (thrown instanceof HttpError) return thrown;
  const failure = thrown as Failure;
  if (failure.type === 'entity.too.large') return tooLarge(`The request can be at most ${MAX_BODY_BYTES / 1024} KB`);
  if (failure.type === 'entity.parse.failed') return invalid('The request body is not a valid JSON object');
  if (failure.status && failure.status < 500 && (failure instanceof URIError || 'expose' in failure)) {
    return invalid(`The request can’t be read: ${failure.message}`);
  }
  if (failure.code === UNIQUE_VIOLATION && failure.constraint?.endsWith('_pkey'))
    return conflict('id_taken', 'That id is already in use');
  log.error({ err: failure }, 'request failed');
  if (OUTAGE_CODE.test(failure.code ?? '') || OUTAGE_MESSAGE.test(failure.message)) {
    return unavailable('The server can’t reach its database. Try again in a moment');
  }
  return new HttpError(500, { code: 'internal', message: 'Something went wrong on our side. Try again' });
}
