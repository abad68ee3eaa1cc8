import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { createTestApp } from '../../../../test/server/testApp';

test('docs/openapi.json is current (update: npm run docs:openapi)', async () => {
  const { app } = await createTestApp();
  await app.ready();
  const document = await format(JSON.stringify(app.swagger()), {
    ...(await resolveConfig('docs/openapi.json')),
    parser: 'json',
  });
  await expect(document).toMatchFileSnapshot('../../../../docs/openapi.json');
});
