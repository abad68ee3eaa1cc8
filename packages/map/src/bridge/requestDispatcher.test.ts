import { RequestError } from '@throughline/shared';
import { expect, it } from 'vitest';
import { createRequestDispatcher } from './requestDispatcher';

function createFixture(findStreet) {
  const answers = [];
  const dispatcher = createRequestDispatcher({ findStreet }, answer =>
    answers.push(answer)
  );
  return { answers, dispatcher };
}

const PARAMS = { point: [-110, 32] };

it('answers with the result of the handler', async () => {
  const { answers, dispatcher } = createFixture(async () => ({
    street: 'Oak Ct',
  }));
  await dispatcher.runRequest(4, 'findStreet', PARAMS);
  expect(answers).toEqual([
    { type: 'response', id: 4, result: { street: 'Oak Ct' } },
  ]);
});

it.each([
  [new RequestError('offline', 'no answer'), 'offline'],
  [new TypeError('no answer'), 'internal_error'],
])('reports %s as %s', async (error, code) => {
  const { answers, dispatcher } = createFixture(() => Promise.reject(error));
  await dispatcher.runRequest(4, 'findStreet', PARAMS);
  expect(answers).toEqual([
    { type: 'requestFailed', id: 4, code, message: 'no answer' },
  ]);
});

it('names an invalid parameter', async () => {
  const { answers, dispatcher } = createFixture();
  await dispatcher.runRequest(4, 'findStreet', { point: 'here' });
  expect(answers).toMatchObject([
    { code: 'invalid_request', message: expect.stringContaining('point') },
  ]);
});

it('fails a method that it does not know', async () => {
  const { answers, dispatcher } = createFixture();
  await dispatcher.runRequest(4, 'toString', {});
  expect(answers).toMatchObject([{ code: 'not_found' }]);
});

it('aborts a cancelled request and sends no answer', async () => {
  const { answers, dispatcher } = createFixture(
    (_params, signal) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject)
      )
  );
  const completion = dispatcher.runRequest(4, 'findStreet', PARAMS);
  dispatcher.cancelRequest(4);
  await completion;
  expect(answers).toEqual([]);
});
