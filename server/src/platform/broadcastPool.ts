import pg from 'pg';

export interface BroadcastPool {
  pool: pg.Pool;
  end(): Promise<void>;
}

/**
 * Connections for Socket.IO's adapter: one listens and one publishes, which keeps broadcasts in order. The adapter never
 * hands back a listener that it has lost, so that is done here.
 */
export function openBroadcastPool(databaseUrl: string, onListenerLost: () => void): BroadcastPool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2, keepAlive: true, connectionTimeoutMillis: 10_000 });
  const held = new Set<pg.PoolClient>();
  const reclaim = (client: pg.PoolClient): void => {
    if (!held.has(client)) return;
    client.removeAllListeners('end').release(true);
    onListenerLost();
  };
  pool.on('error', () => {});
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => client.on('error', () => {}).once('end', () => setImmediate(reclaim, client)));

  async function end(): Promise<void> {
    // An adapter that was closed while it reconnected still takes a listener.
    const listeners = (): pg.PoolClient[] => [...held].filter((client) => client.listenerCount('notification') > 0);
    const timer = setInterval(() => listeners().forEach(reclaim), 1000);
    await pool.end().finally(() => clearInterval(timer));
  }
  return { pool, end };
}
