import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { addSignalGate } from './signalGate';

async function startGatedServer() {
  const app = Fastify({ forceCloseConnections: true });
  const gate = addSignalGate(app);
  app.get('/health', () => 'ok');
  app.get('/preview/', () => 'preview');
  app.get('/download', (_request, reply) => {
    reply.hijack();
    reply.raw.write('first part');
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  onTestFinished(() => app.close());
  return { gate, url };
}

test('offline closes the connection without an answer', async () => {
  const { gate, url } = await startGatedServer();
  gate.setSignal('offline');
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

test('hanging leaves the request unanswered', async () => {
  const { gate, url } = await startGatedServer();
  gate.setSignal('hanging');
  await expect(
    fetch(`${url}/health`, { signal: AbortSignal.timeout(300) })
  ).rejects.toThrow('timeout');
});

test('losing the signal cuts a download in progress', async () => {
  const { gate, url } = await startGatedServer();
  const response = await fetch(`${url}/download`);
  gate.setSignal('offline');
  await expect(response.text()).rejects.toThrow('terminated');
});

test('the preview stays reachable offline', async () => {
  const { gate, url } = await startGatedServer();
  gate.setSignal('offline');
  expect(await (await fetch(`${url}/preview/`)).text()).toBe('preview');
});

test('requests are answered again when the signal returns', async () => {
  const { gate, url } = await startGatedServer();
  gate.setSignal('offline');
  gate.setSignal('online');
  expect(await (await fetch(`${url}/health`)).text()).toBe('ok');
});
