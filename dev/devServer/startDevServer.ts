// The production server, plus the preview and a signal that can be dropped.
import type { AddressInfo } from 'node:net';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import { buildApp } from '../../packages/server/src/app';
import { openServices } from '../../packages/server/src/services/openServices';
import type { DataSource } from './dataSource';
import {
  PREVIEW_PATH,
  SIGNAL_PATH,
  SIGNALS,
  STATUS_PATH,
  type PreviewStatus,
} from './previewApi';
import { addSignalGate, type SignalGate } from './signalGate';

export interface DevServerOptions {
  dataSource: DataSource;
  pageDirectory: string;
  previewDirectory: string;
  /** 0 selects a free port. */
  port: number;
}

export interface DevServer extends SignalGate {
  /** The origin. Service workers need `localhost` or HTTPS. */
  url: string;
  services: Awaited<ReturnType<typeof openServices>>;
  close(): Promise<void>;
}

const signalParamsSchema = z.object({ signal: z.enum(SIGNALS) });

export async function startDevServer({
  dataSource,
  pageDirectory,
  previewDirectory,
  port,
}: DevServerOptions): Promise<DevServer> {
  const services = await openServices(dataSource);
  const app = await buildApp({ ...services, pageDirectory });
  const signalGate = addSignalGate(app);

  await app.register(fastifyStatic, {
    root: previewDirectory,
    prefix: PREVIEW_PATH.slice(0, -1),
    redirect: true,
    decorateReply: false,
  });
  app.get(STATUS_PATH, (): PreviewStatus => {
    const { isSampleRegion, startPosition, suggestedQueries } = dataSource;
    const signal = signalGate.getSignal();
    return { signal, isSampleRegion, startPosition, suggestedQueries };
  });
  app.put(`${SIGNAL_PATH}:signal`, (request, reply) => {
    signalGate.setSignal(signalParamsSchema.parse(request.params).signal);
    return reply.code(204).send();
  });

  await app.listen({ port, host: 'localhost' });
  return {
    ...signalGate,
    url: `http://localhost:${(app.server.address() as AddressInfo).port}`,
    services,
    async close() {
      signalGate.setSignal('offline');
      app.server.closeAllConnections();
      await app.close();
      await services.close();
    },
  };
}
