// What can be checked of deploy/ without a container engine. Needs the
// `docker-compose` and `caddy` programs.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { Agent, fetch } from 'undici';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../packages/server/src/config/environment';
import { END, START, startTestServer } from '../server/fixtures';
import { findFreePort } from '../server/httpServer';
import { buildServerBundle } from '../server/serverProcess';
import { createTemporaryDirectory } from '../server/temporaryDirectory';

const ROUTE_PATH = `/route?start=${START}&end=${END}`;

function runJsonCommand(command: string, variables: Record<string, string>) {
  const [program, ...parameters] = command.split(' ');
  const env = { PATH: process.env.PATH, ...variables };
  return JSON.parse(
    execFileSync(program, parameters, { env, encoding: 'utf8', stdio: 'pipe' })
  );
}

describe('compose.yaml', () => {
  let services;
  beforeAll(() => {
    ({ services } = runJsonCommand(
      'docker-compose --file deploy/compose.yaml --env-file deploy/.env.example config --format json',
      { NOMINATIM_PASSWORD: 'password' }
    ));
  });

  test('publishes only the proxy', () => {
    const publishedNames = Object.keys(services).filter(
      name => services[name].ports
    );
    expect(publishedNames).toEqual(['proxy']);
  });

  test.each(['osrm', 'nominatim', 'nominatim-database'])(
    'discards the output of %s',
    name => expect(services[name].logging.driver).toBe('none')
  );

  test('gives the server a valid environment', () => {
    const { environment } = services.server;
    expect(
      readConfig({ DATA_DIRECTORY: '/data', ...environment })
    ).toMatchObject({
      publicUrl: 'https://maps.example.org',
      trustedProxies: ['uniquelocal'],
    });
  });
});

/** Runs the Caddyfile on loopback, with a certificate from Caddy's own CA. */
async function startCaddy(serverUrl: string) {
  const directory = createTemporaryDirectory();
  const port = await findFreePort();
  const config = runJsonCommand('caddy adapt --config deploy/Caddyfile', {
    DOMAIN: 'localhost',
  });
  Object.assign(config.apps.http.servers.srv0, {
    listen: [`127.0.0.1:${port}`],
    automatic_https: { disable_redirects: true },
    tls_connection_policies: [{}],
  });
  config.apps.pki = {
    certificate_authorities: { local: { install_trust: false } },
  };
  const configFile = path.join(directory, 'caddy.json');
  writeFileSync(
    configFile,
    JSON.stringify(config).replace('server:3000', new URL(serverUrl).host)
  );

  const caddy = spawn('caddy', ['run', '--config', configFile], {
    env: { PATH: process.env.PATH, HOME: directory },
  });
  const exit = once(caddy, 'exit');
  onTestFinished(async () => {
    caddy.kill('SIGKILL');
    await exit;
  });
  let log = '';
  caddy.stdout.on('data', chunk => (log += chunk));
  caddy.stderr.on('data', chunk => (log += chunk));

  const dispatcher = new Agent({ connect: { rejectUnauthorized: false } });
  async function getStatus(requestPath: string, forwardedFor = '') {
    const response = await fetch(`https://localhost:${port}${requestPath}`, {
      dispatcher,
      headers: { 'x-forwarded-for': forwardedFor },
    });
    await response.arrayBuffer();
    return response.status;
  }
  await expect.poll(() => getStatus('/health')).toBe(200);
  return { getStatus, readLog: () => log };
}

describe('Caddyfile', () => {
  beforeAll(buildServerBundle);

  test('a forged X-Forwarded-For does not reset the rate limit', async () => {
    const server = await startTestServer({ API_RATE_LIMIT: '1' });
    const { getStatus } = await startCaddy(server.url);
    expect(await getStatus(ROUTE_PATH, '192.0.2.1')).toBe(200);
    expect(await getStatus(ROUTE_PATH, '192.0.2.2')).toBe(429);
  });

  test('logs no location or client, also when the server is down', async () => {
    const server = await startTestServer();
    const { getStatus, readLog } = await startCaddy(server.url);
    await getStatus(ROUTE_PATH);
    await server.kill('SIGKILL');

    expect(await getStatus(ROUTE_PATH)).toBe(502);
    expect(readLog()).toContain('certificate obtained');
    expect(readLog()).not.toMatch(/110\.97|127\.0\.0\.1/);
  });
});
