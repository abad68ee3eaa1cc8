// An HTTP server with the interface of OSRM's route service, over the sample
// region. It always answers with steps and a full polyline6 geometry.
import { lonLatSchema, roadClassSchema } from '@throughline/shared';
import Fastify from 'fastify';
import { z } from 'zod';
import { listenOnLoopback, type FakeServer } from '../sampleRegion/fakeServer';
import type { SampleRegion } from '../sampleRegion/types';
import { buildRoadNetwork } from './roadNetwork';
import {
  answerRouteQuery,
  type OsrmResponse,
  type RouteQuery,
} from './routeService';

/** Like OSRM, rejects exponent notation and a negative or fractional bearing. */
const pointSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/)
  .transform(text => text.split(',').map(Number))
  .pipe(lonLatSchema);
const bearingSchema = z
  .string()
  .regex(/^(\d+,\d+)?$/)
  .transform(text => {
    const [valueDeg, rangeDeg] = text.split(',').map(Number);
    return text ? { valueDeg: valueDeg!, rangeDeg: rangeDeg! } : undefined;
  });
const radiusSchema = z
  .string()
  .regex(/^(\d+(\.\d+)?|unlimited)?$/)
  .transform(text => (/\d/.test(text) ? Number(text) : Infinity));

function splitText(separator: string): z.ZodType<string[], string> {
  return z.string().transform(text => text.split(separator));
}

const requestSchema = z
  .object({
    points: splitText(';').pipe(z.array(pointSchema).min(2)),
    bearings: splitText(';').pipe(z.array(bearingSchema)).optional(),
    radiuses: splitText(';').pipe(z.array(radiusSchema)).optional(),
    exclude: splitText(',').pipe(z.array(roadClassSchema)).default([]),
    alternatives: z
      .union([z.coerce.number().int(), z.stringbool().transform(Number)])
      .default(0),
  })
  .refine(
    ({ points, bearings, radiuses }) =>
      [bearings, radiuses].every(
        list => !list || list.length === points.length
      ),
    'bearings and radiuses must have one element for each coordinate'
  )
  .transform(
    ({ points, bearings, radiuses, exclude, alternatives }): RouteQuery => ({
      waypoints: points.map((point, index) => ({
        point,
        radiusM: radiuses?.[index] ?? Infinity,
        bearing: bearings?.[index],
      })),
      excludedClasses: exclude,
      alternativeCount: alternatives,
    })
  );

export function startFakeRouter(region: SampleRegion): Promise<FakeServer> {
  const network = buildRoadNetwork(region.roads);
  const app = Fastify({ forceCloseConnections: true });
  app.get<{ Params: { '*': string }; Querystring: Record<string, string> }>(
    '/route/v1/driving/*',
    ({ params, query }, reply) => {
      const request = requestSchema.safeParse({
        ...query,
        points: params['*'],
      });
      const response: OsrmResponse = request.success
        ? answerRouteQuery(network, request.data)
        : { code: 'InvalidQuery', message: z.prettifyError(request.error) };
      return reply.code(response.code === 'Ok' ? 200 : 400).send(response);
    }
  );
  return listenOnLoopback(app);
}
