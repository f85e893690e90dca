import type { Refusal } from '@dancecard/domain/refusal';
import { create as createAxios, type AxiosRequestConfig } from 'axios';
import { ApiError, noAnswer } from './apiError';
import type { PickedFile } from './device';

export type WriteMethod = 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Every call rejects with an ApiError. */
export interface Api {
  get<Reply>(path: string, timeoutMs?: number): Promise<Reply>;
  /** Sending again with the same `key` has no second effect. */
  send<Reply>(
    method: WriteMethod,
    path: string,
    body?: object,
    options?: { key?: string; timeoutMs?: number },
  ): Promise<Reply>;
  /** Sends a file's or a text's bytes. */
  upload<Reply>(
    method: 'POST' | 'PUT',
    path: string,
    content: PickedFile | string,
    onProgress?: (sentFraction: number) => void,
  ): Promise<Reply>;
  download(path: string): Promise<Uint8Array>;
}

interface ApiOptions {
  apiUrl: string;
  token?(): string;
  onReachable(isReachable: boolean): void;
  onUnauthenticated?(): void;
}

interface Answer {
  status: number;
  data: unknown;
}

export const ANSWER_TIMEOUT_MS = 10_000;
// A write may wait on Square or the mail server.
const WRITE_TIMEOUT_MS = 40_000;
const BYTES = { 'Content-Type': 'application/octet-stream' };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function withQuery(path: string, query: Record<string, string | number | boolean | null | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length === 0 ? path : `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`;
}

export function createApi({ apiUrl, token, onReachable, onUnauthenticated }: ApiOptions): Api {
  const http = createAxios({ baseURL: apiUrl, validateStatus: null });
  const authorized = (headers?: object): Record<string, string> => ({
    ...headers,
    ...(token && { Authorization: `Bearer ${token()}` }),
  });
  const request = (config: AxiosRequestConfig): ReturnType<typeof http.get<ArrayBuffer>> =>
    http.request({ timeout: WRITE_TIMEOUT_MS, ...config, headers: authorized(config.headers) });

  // Only our own JSON counts as an answer: a venue's Wi-Fi portal or a proxy can send any status.
  async function replyOf<Reply>(answer: Promise<Answer>): Promise<Reply> {
    const { status, data } = await answer.catch((): Answer => ({ status: 0, data: undefined }));
    const isSuccess = status === 204 || (status >= 200 && status < 300 && typeof data === 'object');
    const refusal = (data as { error?: Partial<Refusal> } | undefined)?.error;
    const isRefusal = typeof refusal?.code === 'string' && typeof refusal.message === 'string';
    onReachable(isSuccess || isRefusal || status === 413);
    if (isSuccess) return data as Reply;
    if (isRefusal && status === 401) onUnauthenticated?.();
    if (isRefusal) throw new ApiError(status, refusal as Refusal);
    throw status === 413
      ? new ApiError(status, { code: 'too_large', message: 'That is too large for the server' })
      : noAnswer();
  }

  async function fileAnswer(path: string): Promise<Answer> {
    const { status, data, headers } = await request({ url: path, responseType: 'arraybuffer' });
    const isFile = status === 200 && headers['content-disposition'];
    return { status, data: isFile ? new Uint8Array(data) : parseJson(new TextDecoder().decode(data)) };
  }

  return {
    get: (url, timeout = ANSWER_TIMEOUT_MS) => replyOf(request({ url, timeout })),
    send: (method, url, data, { key, timeoutMs = WRITE_TIMEOUT_MS } = {}) =>
      replyOf(request({ method, url, data, timeout: timeoutMs, headers: key ? { 'Idempotency-Key': key } : {} })),
    upload(method, path, content, onProgress) {
      if (typeof content === 'string') return replyOf(request({ method, url: path, data: content, headers: BYTES }));
      const sent = content.upload({ url: apiUrl + path, method, headers: authorized(BYTES), onProgress });
      return replyOf(sent.then(({ status, body }) => ({ status, data: parseJson(body) })));
    },
    download: (path) => replyOf(fileAnswer(path)),
  };
}
