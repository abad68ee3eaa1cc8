// The query string forms of the shared schemas, and the error responses.
import {
  API_ERROR_STATUS,
  boundingBoxSchema,
  errorResponseSchema,
  lonLatSchema,
  roadClassSchema,
  type ApiErrorCode,
} from '@throughline/shared';
import { z } from 'zod';

const NUMBER = String.raw`\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?\s*`;

/** `format` names the comma-separated numbers, such as "lon,lat". */
function createNumberListSchema(format: string): z.ZodType<number[], string> {
  const pattern = format
    .split(',')
    .map(() => NUMBER)
    .join(',');
  const error = `must be given once, as ${format} in decimal degrees`;
  return z
    .string(error)
    .regex(new RegExp(`^${pattern}$`), error)
    .transform(text => text.split(',').map(Number))
    .describe(format);
}

export const pointParameterSchema = createNumberListSchema('lon,lat')
  .transform((numbers): unknown => numbers)
  .pipe(lonLatSchema);

export const boxParameterSchema = createNumberListSchema(
  'west,south,east,north'
)
  .transform((numbers): unknown => numbers)
  .pipe(boundingBoxSchema)
  .refine(
    ([, south, , north]) => south <= north,
    'south must not exceed north'
  );

export const headingParameterSchema = createNumberListSchema('heading')
  .transform(([headingDeg]): unknown => headingDeg)
  .pipe(z.number());

export const avoidParameterSchema = z
  .string()
  .transform((text): unknown => text.split(',').filter(name => name !== ''))
  .pipe(z.array(roadClassSchema));

/** The response schemas for a route's errors, by status. */
export function buildErrorResponses(
  ...codes: ApiErrorCode[]
): Record<number, typeof errorResponseSchema> {
  const allCodes: ApiErrorCode[] = [
    'invalid_request',
    'rate_limited',
    ...codes,
  ];
  return Object.fromEntries(
    allCodes.map(code => {
      const status = API_ERROR_STATUS[code];
      const description = allCodes
        .filter(otherCode => API_ERROR_STATUS[otherCode] === status)
        .join(', ');
      return [status, errorResponseSchema.describe(description)];
    })
  );
}
