import type { Role } from '@dancecard/domain/accounts';
import { MAX_BODY_BYTES } from '@dancecard/domain/limits';
import type { EventsToApp, EventsToServer } from '@dancecard/domain/messages';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import { openBroadcastPool } from './broadcastPool';

interface BetweenServers {
  'events:changed'(changes: [room: string, eventId: string][]): void;
}
interface SocketData {
  actor: { id: string; role: Role; sessionId: string };
  token: string;
}
export type LiveServer = Server<EventsToServer, EventsToApp, BetweenServers, SocketData>;
export type LiveSocket = Socket<EventsToServer, EventsToApp, BetweenServers, SocketData>;

export interface OwnedEvent {
  id: string;
  clientId: string;
}

export const STAFF_ROOM = 'staff';
export const userRoom = (userId: string): string => `user:${userId}`;
export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;
// The owner is part of the name, so an event that changes hands is at once out of its old owner's hearing.
export const eventRoom = (event: OwnedEvent): string => `event:${event.id}:${event.clientId}`;

/** Reaches the sockets of every server process. Call it after commit. */
export interface Live {
  io: LiveServer;
  /** The event's client and all providers. */
  audience(event: OwnedEvent): ReturnType<LiveServer['to']>;
  eventChanged(event: OwnedEvent): void;
  /** Joins the client's open sockets to the event's room. */
  admitOwner(event: OwnedEvent): Promise<void>;
  disconnect(room: string): Promise<void>;
  close(): Promise<void>;
}

const CHANGE_BATCH_MS = 15;
const ADAPTER_RECONNECT_MS = 3500;

export function createLive(databaseUrl: string, log: Logger): Live {
  const changes = new Map<string, string>();
  let flushTimer: NodeJS.Timeout | undefined;
  let resyncTimer: NodeJS.Timeout | undefined;

  const broadcasts = openBroadcastPool(databaseUrl, scheduleResync);
  const io: LiveServer = new Server({
    adapter: createAdapter(broadcasts.pool, { errorHandler: (error) => log.warn({ err: error }, 'broadcast failed') }),
    transports: ['websocket'],
    maxHttpBufferSize: MAX_BODY_BYTES,
    serveClient: false,
    // An idle phone learns that its signal is gone only from a missed ping.
    pingInterval: 5000,
    pingTimeout: 10_000,
  });
  const { adapter, sockets } = io.sockets;
  const dropConnections = (): void => sockets.forEach((socket) => socket.conn.close());

  // Broadcasts were missed. Once the adapter listens again, apps are made to reconnect, and so to catch up.
  function scheduleResync(wasReachable = false): void {
    clearTimeout(resyncTimer);
    if (broadcasts.pool.ending) return;
    const probe = (): void =>
      void broadcasts.pool.query('select').then(
        () => (wasReachable ? dropConnections() : scheduleResync(true)),
        () => scheduleResync(),
      );
    resyncTimer = setTimeout(probe, wasReachable ? ADAPTER_RECONNECT_MS : 500);
  }

  function announce(batch: [string, string][]): void {
    for (const [room, eventId] of batch) {
      const rooms = [room, STAFF_ROOM].filter((name) => adapter.rooms.has(name));
      if (rooms.length > 0) io.local.to(rooms).emit('event:changed', { eventId });
    }
  }
  io.on('events:changed', announce);

  // One notification between servers carries many changes.
  function flushChanges(): void {
    const batch = [...changes];
    clearTimeout(flushTimer);
    flushTimer = undefined;
    changes.clear();
    announce(batch);
    if (batch.length > 0) io.serverSideEmit('events:changed', batch);
  }

  return {
    io,
    audience: (event) => io.to([eventRoom(event), STAFF_ROOM]),
    eventChanged(event) {
      changes.set(eventRoom(event), event.id);
      flushTimer ??= setTimeout(flushChanges, CHANGE_BATCH_MS);
    },
    // Unlike the server's own methods, the adapter's resolve once the other processes have been told.
    admitOwner: async (event) =>
      adapter.addSockets({ rooms: new Set([userRoom(event.clientId)]), except: new Set() }, [eventRoom(event)]),
    disconnect: async (room) => adapter.disconnectSockets({ rooms: new Set([room]), except: new Set() }, true),
    async close() {
      clearTimeout(resyncTimer);
      flushChanges();
      dropConnections();
      await adapter.close();
      await broadcasts.end();
    },
  };
}
