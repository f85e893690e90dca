import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay to `target` (options of net.connect) that can be cut, made to hang, and restored. */
export async function startCuttableLink(target) {
  const sockets = new Set();
  let mode = 'open';
  const track = (socket) => sockets.add(socket.on('error', () => {}).on('close', () => sockets.delete(socket)));
  const relay = createServer({ noDelay: true }, (near) => {
    track(near);
    if (mode === 'cut') near.destroy();
    if (mode !== 'open') return;
    const far = connect({ ...target, noDelay: true });
    track(far);
    near.on('close', () => far.destroy()).pipe(far);
    far.on('close', () => near.end()).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function become(next) {
    mode = next;
    sockets.forEach((socket) => socket.destroy());
  }
  const { port } = relay.address();
  return {
    port,
    url: `http://127.0.0.1:${port}`,
    cut: () => become('cut'),
    hang: () => become('hanging'),
    restore: () => become('open'),
    stop() {
      become('cut');
      relay.close();
    },
  };
}

export const linkTo = (url) => startCuttableLink({ host: '127.0.0.1', port: Number(new URL(url).port) });
