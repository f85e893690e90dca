import { io } from 'socket.io-client';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * `get`, `post`… resolve to `{status, body, headers}` whatever the status. Under `ok` they resolve to the body and throw
 * on a refusal. A Buffer is sent as bytes, and a reply that is neither JSON nor text comes back as one.
 */
export function apiClient(url, token) {
  async function send(method, path, body, headers) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      body: isBytes ? body : JSON.stringify(body),
      headers: {
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const reply = type.includes('json') ? JSON.parse(bytes) : /text|svg|mpegurl/.test(type) ? String(bytes) : bytes;
    return { status: response.status, body: reply, headers: response.headers };
  }

  async function sendOk(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** A connected socket. `heard` collects `[name, payload]` of all that it receives. */
  function socket(options) {
    const extraHeaders = token ? { authorization: `Bearer ${token}` } : {};
    const connection = io(url, {
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      extraHeaders,
      ...options,
    });
    const heard = [];
    connection.onAny((...event) => heard.push(event));
    return new Promise((resolve, reject) => {
      connection.once('connect', () => resolve(Object.assign(connection, { heard }))).once('connect_error', reject);
    });
  }

  const byMethod = (sender) => Object.fromEntries(METHODS.map((method) => [method, sender.bind(null, method)]));
  return { ...byMethod(send), ok: byMethod(sendOk), socket, token };
}

/** Signs in as a person would. `readCode` finds the mailed code. */
export async function signInAt(url, email, readCode) {
  const anonymous = apiClient(url);
  await anonymous.ok.post('/auth/code', { email });
  const { token, user } = await anonymous.ok.post('/auth/signin', { email, code: await readCode(email) });
  return { ...apiClient(url, token), id: user.id, email: user.email };
}
