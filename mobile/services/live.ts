import type { EventsToApp, EventsToServer, Message, NewMessage, ReadMark } from '@dancecard/domain/messages';
import type { Refusal } from '@dancecard/domain/refusal';
import { io, type Socket } from 'socket.io-client';
import { ApiError, noAnswer } from './apiError';

export interface Live {
  socket: Socket<EventsToApp, EventsToServer>;
  /** Connects now instead of after the backoff. */
  connect(): void;
  /** Drops a connection that may be dead without knowing it. */
  disconnect(): void;
  /** Resolves to null when no acknowledgement comes in time. */
  sendMessage(message: NewMessage): Promise<Message | null>;
  /** Sends the mark now, and after every reconnect until the server has taken it. */
  markRead(mark: ReadMark): void;
  close(): void;
}

const ACK_TIMEOUT_MS = 6000;
const HANDSHAKE_MS = 14_000;
const AFTER_REFUSAL_MS = 3000;

export function createLive(options: { apiUrl: string; token(): string; onUnauthenticated(): void }): Live {
  // Socket.IO would take a path in the address for a namespace.
  const { origin, pathname } = new URL(`${options.apiUrl}/socket.io`);
  const socket: Live['socket'] = io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
    // Browsers can't send the header.
    auth: (send) => send({ token: options.token() }),
  });
  const unsentMarks = new Map<string, ReadMark>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function setBearerHeader(): void {
    socket.io.opts.extraHeaders = { Authorization: `Bearer ${options.token()}` };
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  function reconnect(): void {
    disconnect();
    setBearerHeader();
    if (!isClosed) socket.connect();
  }

  function sendMark(mark: ReadMark): void {
    socket.emit('message:read', mark, ({ error }) => {
      if (!error && unsentMarks.get(mark.eventId) === mark) unsentMarks.delete(mark.eventId);
    });
  }

  socket.on('connect', () => unsentMarks.forEach(sendMark));
  socket.io.on('reconnect_attempt', setBearerHeader);
  // Socket.IO leaves a handshake that it has given up on open, and a hanging one can hold up all later ones.
  const closeTransport = (): void => void socket.io.engine?.transport.close();
  socket.io.on('close', closeTransport);
  socket.io.on('error', closeTransport);
  // Socket.IO gives up once the server has cut or refused it. The next handshake tells whether the sign-in has ended.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') retryTimer = setTimeout(reconnect);
  });
  socket.on('connect_error', (error: Error & { data?: Refusal }) => {
    if (error.data?.code === 'unauthenticated') options.onUnauthenticated();
    else if (!socket.active) retryTimer = setTimeout(reconnect, AFTER_REFUSAL_MS);
  });

  return {
    socket,
    connect: () => void (socket.connected || reconnect()),
    disconnect,
    async sendMessage(message) {
      let wasCut = false;
      const noteCut = (): void => void (wasCut = true);
      socket.on('disconnect', noteCut);
      const reply = await socket
        .timeout(ACK_TIMEOUT_MS + (socket.connected ? 0 : HANDSHAKE_MS))
        .emitWithAck('message:send', message)
        .catch(() => null);
      socket.off('disconnect', noteCut);
      if (!reply && wasCut) throw noAnswer();
      if (!reply || 'message' in reply) return reply?.message ?? null;
      if (reply.error.code !== 'unauthenticated') throw new ApiError(409, reply.error);
      options.onUnauthenticated();
      throw new ApiError(401, reply.error);
    },
    markRead(mark) {
      unsentMarks.set(mark.eventId, mark);
      if (socket.connected) sendMark(mark);
    },
    close() {
      isClosed = true;
      socket.off();
      disconnect();
    },
  };
}
