import { expect, test } from 'vitest';
import { readConfig } from './environment';

const REQUIRED_VARIABLES = {
  DATA_DIRECTORY: 'data',
  OSRM_URL: 'http://osrm:5000',
  NOMINATIM_URL: 'http://nominatim:8088',
};

test('listens on loopback port 3000 by default', () => {
  expect(readConfig(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
  });
});

test('names every missing variable', () => {
  expect(() => readConfig({})).toThrow(
    /^DATA_DIRECTORY .*\nOSRM_URL .*\nNOMINATIM_URL .*$/
  );
});

test.each([
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['OSRM_URL', 'localhost:5000'],
  ['PUBLIC_URL', 'maps.example.org'],
  ['DATABASE_URL', 'mysql://database'],
  ['TRUSTED_PROXIES', 'proxy'],
  ['API_RATE_LIMIT', '0'],
  ['APPLE_APP_IDS', 'org.example.app'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['ANDROID_PACKAGE_NAME', 'org.example.without.fingerprints'],
])('names %s when it is %s', (name, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^${name} `)
  );
});

test('treats an empty variable as unset', () => {
  const config = readConfig({ ...REQUIRED_VARIABLES, DATABASE_URL: '' });
  expect(config.databaseUrl).toBeUndefined();
});

test('removes whitespace and a trailing slash from a URL', () => {
  const config = readConfig({
    ...REQUIRED_VARIABLES,
    OSRM_URL: ' http://osrm:5000/\r',
  });
  expect(config.osrmUrl).toBe('http://osrm:5000');
});
