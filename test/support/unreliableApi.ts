import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { connect } from 'node:net';

/**
 * A loopback proxy for the API and its socket. Each write takes the next of `fates`: 'delivered' (the default), 'dropped',
 * 'reply lost', or `{status, body}` to answer in the server's place. While `losesSocketReplies`, the server's frames vanish.
 */
export async function startUnreliableApi(url) {
  const target = { host: '127.0.0.1', port: Number(new URL(url).port) };
  const sockets = new Set();
  const network = { fates: [], losesSocketReplies: false };
  let isCut = false;

  const proxy = createServer((request, response) => {
    const fate = (request.method !== 'GET' && network.fates.shift()) || 'delivered';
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
    restore: () => void (isCut = false),
    stop: () => (cut(), proxy.close()),
  });
}
