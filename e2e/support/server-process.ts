import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { createDevApi } from '@/dev/dev-api';

import { SERVER_BINARY } from './paths';

const READINESS_POLL_INTERVAL_MS = 50;

export interface ServerOptions {
  databaseUrl: string;
  /** The server stores its images below this directory. */
  workingDirectory: string;
  port: number;
  seedsDatabase?: boolean;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the server's dev entry and resolves once it answers. Rejects with its log if it exits. */
export async function startServerProcess(options: ServerOptions) {
  const address = `127.0.0.1:${options.port}`;
  const url = `http://${address}`;
  const child = spawn(SERVER_BINARY, {
    cwd: options.workingDirectory,
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      HTTP_ADDRESS: address,
      SEED_DATABASE: String(options.seedsDatabase ?? false),
    },
  });
  const exited = once(child, 'exit');
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  child.stderr.on('data', (chunk) => (log += chunk));

  const devApi = createDevApi(url);
  while (!(await devApi.getNow().catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`The server exited while starting:\n${log}`);
    await sleep(READINESS_POLL_INTERVAL_MS);
  }

  return {
    url,
    devApi,
    getLog: () => log,
    async stop(): Promise<void> {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
