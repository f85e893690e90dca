import { pino, type DestinationStream, type Logger } from 'pino';

// Errors carry rows, headers and mail in other properties, which may hold tokens, codes or personal details.
function describeError(error: Error & { code?: string }): object {
  return { type: error?.name, code: error?.code, message: error?.message, stack: error?.stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
