import { loadEnvFile } from './settings';

/** Runs an entry point with `.env` loaded. A failure is printed as its message, without a stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    loadEnvFile();
    await command();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(message || code);
    process.exit(1);
  }
}

const STOP_DEADLINE_MS = 45_000;

export function onShutdown(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      // Under npm, one Ctrl-C arrives twice.
      if (isStopping) return;
      isStopping = true;
      // A database that hangs would keep the process alive, and deaf to further signals.
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      stop().then(
        () => process.exit(0),
        () => process.exit(1),
      );
    });
  }
}
