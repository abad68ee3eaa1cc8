// The query string forms of the shared schemas, and the error responses.
import {
  API_ERROR_STATUS,
  errorResponseSchema,
  roadClassSchema,
  type ApiErrorCode,
} from '@throughline/shared';
import { z } from 'zod';

const NUMBER = String.raw`\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?\s*`;

/** `format` names the comma-separated numbers, such as "lon,lat". */
function createNumberListSchema(format: string): z.ZodType<unknown, string> {
  const pattern = format
    .split(',')
    .map(() => NUMBER)
    .join(',');
  const error = `must be given once, as ${format} in decimal degrees`;
  return z
    .string(error)
    .regex(new RegExp(`^${pattern}$`), error)
    .transform(text => text.split(',').map(Number));
}

function createDegreesSchema(name: string, limitDeg: number): z.ZodNumber {
  const error = `${name} must be from -${limitDeg} to ${limitDeg}`;
  return z.number(error).min(-limitDeg, error).max(limitDeg, error);
}

const longitude = createDegreesSchema('longitude', 180);
const latitude = createDegreesSchema('latitude', 90);

export const pointParameterSchema = createNumberListSchema('lon,lat').pipe(
  z.tuple([longitude, latitude])
);

export const boxParameterSchema = createNumberListSchema(
  'west,south,east,north'
).pipe(
  z
    .tuple([longitude, latitude, longitude, latitude])
    .refine(
      ([, south, , north]) => south <= north,
      'south must not exceed north'
    )
);

export const headingParameterSchema = createNumberListSchema('a number')
  .pipe(z.tuple([z.number()]))
  .transform(([headingDeg]) => headingDeg);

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
