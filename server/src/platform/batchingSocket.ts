import { Socket } from 'node:net';

/** Sends all that is written in one tick with one system call, so pipelined queries also wake PostgreSQL only once. */
export class BatchingSocket extends Socket {
  override write(...chunk: [string | Uint8Array, ...unknown[]]): boolean {
    this.cork();
    process.nextTick(this.release);
    return super.write(...(chunk as Parameters<Socket['write']>));
  }

  private readonly release = (): void => this.uncork();
}
