import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';

/**
 * A loopback proxy for the API and its socket. Each write takes the next of `fates`: 'delivered' (the default), 'dropped',
 * 'reply lost', or `{status, body}` to answer in the server's place. While `losesSocketReplies`, the server's frames vanish.
 * A read takes its path's fate in `readFates`. The fate 'hangs' is never answered.
 */
export async function startUnreliableApi(url) {
  const target = { host: '127.0.0.1', port: Number(new URL(url).port) };
  const sockets = new Set();
  const upgraded = new Set();
  const network = { fates: [], readFates: {}, losesSocketReplies: false };
  let isCut = false;

  const proxy = createServer((request, response) => {
    const isRead = request.method === 'GET';
    const fate = (isRead ? network.readFates[request.url] : network.fates.shift()) ?? 'delivered';
    if (fate === 'hangs') return;
    if (fate === 'dropped') return request.socket.destroy();
    if (fate.status) return response.writeHead(fate.status).end(fate.body);
    const { method, headers, url: path, socket } = request;
    const onward = forward({ ...target, method, headers, path }, (reply) => {
      if (fate === 'reply lost') reply.resume().on('end', () => socket.destroy());
      else reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    });
    request.pipe(onward.on('error', () => socket.destroy()));
  });
  proxy.on('connection', (socket) =>
    isCut ? socket.destroy() : sockets.add(socket.on('close', () => sockets.delete(socket))),
  );
  proxy.on('upgrade', (request, near) => {
    const far = connect({ ...target, noDelay: true });
    const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    far.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    far.on('data', (chunk) => network.losesSocketReplies || near.write(chunk));
    for (const [one, other] of [
      [near, far],
      [far, near],
    ])
      one.on('error', () => {}).on('close', () => other.destroy());
    upgraded.add(near.on('end', () => upgraded.delete(near)).on('close', () => upgraded.delete(near)));
    near.pipe(far);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  }
  return Object.assign(network, {
    url: `http://127.0.0.1:${proxy.address().port}`,
    cut,
    countSockets: () => upgraded.size,
    /** Open WebSockets stay open but deliver nothing more, as when a phone changes networks. */
    strandSockets: () => upgraded.forEach((socket) => socket.unpipe().resume()),
    restore: () => void (isCut = false),
    stop: () => (cut(), proxy.close()),
  });
}
