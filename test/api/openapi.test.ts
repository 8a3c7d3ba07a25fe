import { expect, test } from 'vitest';
import { buildDocument, getSuccessStatus } from './openapi/buildDocument';
import { OPERATIONS } from './openapi/operations';
import { API_ROUTES } from './routes';

test('every API route has an operation with its success status', () => {
  const documented = Object.entries(OPERATIONS).map(
    ([route, operation]) => `${route} ${getSuccessStatus(operation)}`,
  );
  const expected = Object.entries(API_ROUTES).map(
    ([route, { statuses }]) => `${route} ${Math.min(...statuses)}`,
  );

  expect(documented.sort()).toEqual(expected.sort());
});

test('docs/openapi.json is current (run `npm run openapi`)', async () => {
  await expect(`${JSON.stringify(buildDocument(), undefined, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
