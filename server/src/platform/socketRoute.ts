import type { EventsToServer } from '@dancecard/domain/messages';
import type { z } from 'zod';
import { explainFailure } from './failures';
import { parseInput } from './input';
import type { LiveSocket } from './live';
import type { Actor, Services } from './services';
import { createTurns } from './turns';

export interface SocketRoute<Input = unknown> {
  name: keyof EventsToServer;
  schema: z.ZodType<Input>;
  /** Resolves to the acknowledgement. */
  handle(services: Services, actor: Actor, input: Input): Promise<object | void>;
}

export function socketRoute<Input>(
  name: SocketRoute['name'],
  schema: z.ZodType<Input>,
  handle: SocketRoute<Input>['handle'],
): SocketRoute {
  return { name, schema, handle };
}

/** Each user's events are handled in the order of their arrival, and each checks the sign-in when its turn comes. */
export function answerSockets(services: Services, routes: SocketRoute[]): (socket: LiveSocket) => void {
  const inTurn = createTurns();

  async function answer(socket: LiveSocket, { schema, handle }: SocketRoute, args: unknown[]): Promise<void> {
    const acknowledge = args.find((arg) => typeof arg === 'function');
    try {
      const input = parseInput(schema, args[0]);
      const reply = await inTurn(socket.data.actor.id, async () =>
        handle(services, await services.tokens.authenticate(socket.data.token), input),
      );
      acknowledge?.(reply ?? {});
    } catch (thrown) {
      const { status, refusal } = explainFailure(thrown, services.log);
      acknowledge?.({ error: refusal });
      if (status === 401) socket.disconnect(true);
    }
  }

  return (socket) => {
    for (const route of routes) socket.on(route.name, (...args: unknown[]) => void answer(socket, route, args));
  };
}
