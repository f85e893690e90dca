import { destination, pino, type DestinationStream, type Logger } from 'pino';

// Errors carry rows, headers and mail in other properties, which may hold tokens, codes or personal details.
function describeError(error: Error & { code?: string }): object {
  return { type: error?.name, code: error?.code, message: error?.message, stack: error?.stack };
}

/** Lines are written in batches, at least ten times a second and at exit. */
export function createLog(
  level: string,
  output: DestinationStream = destination({ sync: false, minLength: 4096, periodicFlush: 100 }),
): Logger {
  return pino({ level, serializers: { err: describeError } }, output);
}
