// Reads and validates the server's environment variables.
import { isIP } from 'node:net';
import { z } from 'zod';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './limits';

export interface AppLinks {
  android?: { packageName: string; certificateFingerprints: string[] };
  /** Each is `TEAM_ID.BUNDLE_ID`. */
  appleAppIds?: string[];
}

export interface Config {
  port: number;
  host: string;
  publicUrl: string;
  dataDirectory: string;
  osrmUrl: string;
  nominatimUrl: string;
  databaseUrl?: string;
  trustedProxies: string[];
  rateLimits: RateLimits;
  appLinks: AppLinks;
  logLevel: string;
}

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform(url => url.replace(/\/+$/, ''));

function createIntegerSchema(
  minimum: number,
  maximum: number
): z.ZodType<number> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce
    .number(error)
    .int(error)
    .min(minimum, error)
    .max(maximum, error);
}

function createListSchema(
  isValidItem: (item: string) => boolean,
  itemDescription: string
): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(',').map(item => item.trim()))
    .refine(
      items => items.every(isValidItem),
      `must be a comma-separated list of ${itemDescription}`
    );
}

function isProxyRange(range: string): boolean {
  return (
    ['loopback', 'linklocal', 'uniquelocal'].includes(range) ||
    isIP(range.replace(/\/\d{1,3}$/, '')) !== 0
  );
}

const rateLimitSchema = createIntegerSchema(1, 1_000_000_000);

const environmentSchema = z
  .object({
    PORT: createIntegerSchema(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: httpUrlSchema.optional(),
    DATA_DIRECTORY: z.string('must be the output directory of data:build'),
    OSRM_URL: httpUrlSchema,
    NOMINATIM_URL: httpUrlSchema,
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')
      .optional(),
    TRUSTED_PROXIES: createListSchema(
      isProxyRange,
      'IP addresses, CIDR ranges, loopback, linklocal or uniquelocal'
    ).default(['loopback']),
    API_RATE_LIMIT: rateLimitSchema.default(DEFAULT_RATE_LIMITS.api),
    TILE_RATE_LIMIT: rateLimitSchema.default(DEFAULT_RATE_LIMITS.tiles),
    LINK_RATE_LIMIT: rateLimitSchema.default(DEFAULT_RATE_LIMITS.linkCreation),
    ANDROID_PACKAGE_NAME: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be an Android application id')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
      item => /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/i.test(item),
      'SHA-256 fingerprints (32 colon-separated hexadecimal bytes)'
    ).optional(),
    APPLE_APP_IDS: createListSchema(
      item => /^[0-9A-Z]{10}\.[\w.-]+$/.test(item),
      'TEAM_ID.BUNDLE_ID values'
    ).optional(),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error'], 'must be info, warn or error')
      .default('info'),
  })
  .refine(
    values =>
      !values.ANDROID_PACKAGE_NAME === !values.ANDROID_CERTIFICATE_FINGERPRINTS,
    {
      path: ['ANDROID_PACKAGE_NAME'],
      error: 'and ANDROID_CERTIFICATE_FINGERPRINTS must be set together',
    }
  );

/** Throws an error with one line for each invalid variable. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  // Compose passes an unset variable as an empty string.
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('\n')
    );
  }

  const values = result.data;
  const packageName = values.ANDROID_PACKAGE_NAME;
  const certificateFingerprints = values.ANDROID_CERTIFICATE_FINGERPRINTS?.map(
    fingerprint => fingerprint.toUpperCase()
  );
  return {
    port: values.PORT,
    host: values.HOST,
    publicUrl: values.PUBLIC_URL ?? `http://localhost:${values.PORT}`,
    dataDirectory: values.DATA_DIRECTORY,
    osrmUrl: values.OSRM_URL,
    nominatimUrl: values.NOMINATIM_URL,
    databaseUrl: values.DATABASE_URL,
    trustedProxies: values.TRUSTED_PROXIES,
    rateLimits: {
      api: values.API_RATE_LIMIT,
      tiles: values.TILE_RATE_LIMIT,
      linkCreation: values.LINK_RATE_LIMIT,
    },
    appLinks: {
      android:
        packageName && certificateFingerprints
          ? { packageName, certificateFingerprints }
          : undefined,
      appleAppIds: values.APPLE_APP_IDS,
    },
    logLevel: values.LOG_LEVEL,
  };
}
