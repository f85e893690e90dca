import { HttpError } from './errors';
import { explainFailure } from './failures';
import { bearerToken } from './http';
import { eventRoom, sessionRoom, STAFF_ROOM, userRoom, type LiveSocket, type OwnedEvent } from './live';
import type { Services } from './services';
import { answerSockets, type SocketRoute } from './socketRoute';

const RECHECK_MS = 2000;

async function roomsOf({ db }: Services, { data: { actor } }: LiveSocket): Promise<string[]> {
  if (actor.role === 'provider') return [STAFF_ROOM];
  const events = await db.rows<OwnedEvent>('select id, client_id as "clientId" from events where client_id = $1', [
    actor.id,
  ]);
  return events.map(eventRoom);
}

/** Admits signed-in sockets to their rooms, and cuts those whose sign-in has ended. Returns how to stop. */
export function serveSockets(services: Services, routes: SocketRoute[]): () => void {
  const {
    live: { io },
    tokens,
    log,
  } = services;

  async function admit(socket: LiveSocket): Promise<void> {
    const token = bearerToken(socket.handshake.headers.authorization) ?? socket.handshake.auth.token;
    const actor = await tokens.authenticate(token);
    socket.data = { actor, token };
    await socket.join([userRoom(actor.id), sessionRoom(actor.sessionId), ...(await roomsOf(services, socket))]);
  }

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      (thrown) => {
        const { refusal } = explainFailure(thrown, log);
        next(Object.assign(new Error(refusal.message), { data: refusal }));
      },
    ),
  );

  io.on('connection', answerSockets(services, routes));
  io.on('connection', (socket) => {
    // An event made during the handshake found no socket to join to its room.
    roomsOf(services, socket).then(
      (rooms) => socket.join(rooms),
      () => socket.conn.close(),
    );
  });

  const recheck = setInterval(() => {
    for (const socket of io.sockets.sockets.values()) {
      tokens.authenticate(socket.data.token).catch((error) => error instanceof HttpError && socket.disconnect(true));
    }
  }, RECHECK_MS);
  return () => clearInterval(recheck);
}
