import type { EventsToApp, EventsToServer, Message, NewMessage, ReadMark } from '@dancecard/domain/messages';
import type { Refusal } from '@dancecard/domain/refusal';
import { io, type Socket } from 'socket.io-client';
import { ApiError, noAnswer } from './apiError';

export interface Live {
  socket: Socket<EventsToApp, EventsToServer>;
  /** Connects now instead of after the backoff. */
  connect(): void;
  /** Drops a connection that may be dead without knowing it. */
  reconnect(): void;
  /** Resolves to null when no acknowledgement comes in time. */
  sendMessage(message: NewMessage): Promise<Message | null>;
  /** Sends the mark now and after every reconnect, since it may have been lost. Returns how to stop. */
  markRead(mark: ReadMark): () => void;
  close(): void;
}

const ACK_TIMEOUT_MS = 6000;
const AFTER_REFUSAL_MS = 3000;

export function createLive(options: { apiUrl: string; token(): string; onUnauthenticated(): void }): Live {
  const socket: Live['socket'] = io(options.apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 15_000,
    // Browsers can't send the header.
    auth: (send) => send({ token: options.token() }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function setBearerHeader(): void {
    socket.io.opts.extraHeaders = { Authorization: `Bearer ${options.token()}` };
  }

  function reconnect(): void {
    clearTimeout(retryTimer);
    setBearerHeader();
    if (!isClosed) socket.disconnect().connect();
  }

  socket.io.on('reconnect_attempt', setBearerHeader);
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
    reconnect,
    async sendMessage(message) {
      const sentOn = socket.id;
      const reply = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message:send', message)
        .catch(() => null);
      if (!reply && sentOn && sentOn !== socket.id) throw noAnswer();
      if (!reply || 'message' in reply) return reply?.message ?? null;
      if (reply.error.code !== 'unauthenticated') throw new ApiError(409, reply.error);
      options.onUnauthenticated();
      throw new ApiError(401, reply.error);
    },
    markRead(mark) {
      const send = (): void => void socket.emit('message:read', mark);
      if (socket.connected) send();
      socket.on('connect', send);
      return () => void socket.off('connect', send);
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
