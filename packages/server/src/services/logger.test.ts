import { expect, test } from 'vitest';
import { summarizeError } from './logger';

test('omits the messages of an error and its cause', () => {
  const cause = new TypeError('near\n    at 39.00123');
  const summary = summarizeError(new Error('row -98.00456', { cause }));
  expect(JSON.stringify(summary)).not.toMatch(/39\.00123|98\.00456/);
});

test('keeps the name, code and stack frames', () => {
  const error = Object.assign(new RangeError('text'), { code: 'E_RANGE' });
  expect(summarizeError(error)).toMatchObject({
    name: 'RangeError',
    code: 'E_RANGE',
    frames: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});
