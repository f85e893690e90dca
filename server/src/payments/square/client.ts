import { setTimeout as pause } from 'node:timers/promises';
import { z } from 'zod';
import { GatewayRefusal } from '../gateway';

const VERSION = '2026-12-16';
// For a call with all its tries, so that the app hears from us before it gives up.
const DEADLINE_MS = 8000;
const PAUSES_MS = [200, 800];
const PASSING_STATUSES = [408, 409, 429];

const errorsSchema = z.object({
  errors: z.array(z.object({ code: z.string(), detail: z.string().optional() })).min(1),
});

export type SquareCall = (method: 'POST' | 'PUT' | 'DELETE', path: string, body?: object) => Promise<unknown>;

/** Every call that we make is safe to repeat, so all but a refusal is tried again with the same body. */
export function createSquareClient({ apiUrl, accessToken }: { apiUrl: string; accessToken: string }): SquareCall {
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'square-version': VERSION,
    'content-type': 'application/json',
  };

  async function send(path: string, request: RequestInit): Promise<unknown> {
    const response = await fetch(apiUrl + path, request);
    const reply: unknown = await response.json();
    if (response.ok) return reply;
    const error = errorsSchema.safeParse(reply).data?.errors[0];
    if (error && response.status < 500 && !PASSING_STATUSES.includes(response.status))
      throw new GatewayRefusal(error.detail ?? error.code, { cause: error.code });
    throw new Error(`Square answered ${response.status} ${error?.code ?? response.statusText}`);
  }

  return async (method, path, body) => {
    const request = { method, headers, body: JSON.stringify(body), signal: AbortSignal.timeout(DEADLINE_MS) };
    for (const pauseMs of PAUSES_MS) {
      try {
        return await send(path, request);
      } catch (error) {
        if (error instanceof GatewayRefusal || request.signal.aborted) throw error;
        await pause(pauseMs);
      }
    }
    return send(path, request);
  };
}
