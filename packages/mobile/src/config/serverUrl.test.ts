import { expect, test } from '@jest/globals';
import { serverUrl } from '../../app.json';
import { parseServerUrl } from './serverUrl';

test.each([
  ['https://maps.example.com', 'https://maps.example.com'],
  ['https://Maps.Example.com/', 'https://maps.example.com'],
  ['https://maps.example.com:443', 'https://maps.example.com'],
  ['https://maps.example.com:8443', 'https://maps.example.com:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('%s has the origin %s', (url, expectedOrigin) => {
  expect(parseServerUrl(url)).toBe(expectedOrigin);
});

test.each([
  'http://maps.example.com',
  'https://example.com/maps',
  'maps.example.com',
  '',
])('refuses "%s"', url => {
  expect(() => parseServerUrl(url)).toThrow('serverUrl in app.json must be');
});

test("accepts app.json's value", () => {
  expect(() => parseServerUrl(serverUrl)).not.toThrow();
});
