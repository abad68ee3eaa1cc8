// Runs the production bundle of the server as a child process.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { readVariable } from '../integration/environment';

const SERVER_DIRECTORY = fileURLToPath(
  new URL('../../packages/server', import.meta.url)
);

/** For load from a single client. The limiter still counts every request. */
export const HIGH_RATE_LIMITS = {
  API_RATE_LIMIT: '1000000000',
  TILE_RATE_LIMIT: '1000000000',
  LINK_RATE_LIMIT: '1000000000',
};

export interface ServerProcess {
  url: string;
  pid: number;
  /** Links to the real map data, beside this server's own shared routes. */
  dataDirectory: string;
  /** Standard output and standard error. */
  readLog(): string;
  /** Resolves with the exit code. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
  /** Kills the process and removes its files. */
  close(): Promise<void>;
}

export function buildServerBundle(): void {
  execFileSync('npm', ['run', 'build'], {
    cwd: SERVER_DIRECTORY,
    stdio: 'pipe',
  });
}

/** Needs `buildServerBundle` first. `variables` override the defaults. */
export async function startServerProcess(
  variables: Record<string, string> = {}
): Promise<ServerProcess> {
  const directory = mkdtempSync(path.join(tmpdir(), 'throughline-'));
  for (const name of ['tiles.mbtiles', 'businesses.sqlite']) {
    const file = path.resolve(readVariable('DATA_DIRECTORY'), name);
    symlinkSync(file, path.join(directory, name));
  }
  const environment = {
    PORT: '0',
    DATA_DIRECTORY: directory,
    OSRM_URL: readVariable('OSRM_URL'),
    NOMINATIM_URL: readVariable('NOMINATIM_URL'),
    ...variables,
  };
  const logFile = path.join(directory, 'server.log');
  const logDescriptor = openSync(logFile, 'a');
  const child = spawn(process.execPath, ['dist/server.js'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);
  const exit = once(child, 'exit');
  const readLog = () => readFileSync(logFile, 'utf8');

  async function kill(signal: NodeJS.Signals) {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  let port: string | undefined;
  while (!port) {
    await delay(50);
    if (child.exitCode !== null) throw new Error(`server exited: ${readLog()}`);
    port = /"port":(\d+)/.exec(readLog())?.[1];
  }

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    dataDirectory: environment.DATA_DIRECTORY,
    readLog,
    kill,
    async close() {
      await kill('SIGKILL');
      rmSync(directory, { recursive: true, force: true });
    },
  };
}

export function postSharedRoute(
  serverUrl: string,
  route: unknown
): Promise<Response> {
  return fetch(`${serverUrl}/routes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(route),
  });
}
