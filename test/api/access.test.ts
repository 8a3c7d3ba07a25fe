import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { registerSuiteServer } from '../support/suiteServer';
import { OPERATIONS } from './openapi/operations';
import { ALL_ROUTES } from './routes';
import { listRoutes } from './routes/listRoutes';
import { CALLING_ORDER, createScenario, ROLES } from './routes/scenario';

const OUTSIDERS = ['anonymous', 'nonMember', 'removedCarer', 'operator'];

const server = registerSuiteServer('postgres', {
  webDirectory: path.join(import.meta.dirname, '../fixtures/web'),
});

async function callAsEveryRole(route: string) {
  const scenario = await createScenario(server, route);
  const replies = {};
  for (const role of CALLING_ORDER)
    replies[role] = await scenario.callRoute(role, await ALL_ROUTES[route].createRequest?.(scenario, role));
  return { scenario, replies };
}

function getEffectiveStatus({ status, headers }) {
  return headers.get('location') === '/admin/sign-in' ? 401 : status;
}

test('the table has every route of the app', () => {
  expect(Object.keys(ALL_ROUTES).sort()).toEqual(listRoutes(server.context));
});

describe.each(Object.keys(ALL_ROUTES))('%s', (route) => {
  let scenario, replies;

  beforeAll(async () => {
    ({ scenario, replies } = await callAsEveryRole(route));
  });

  test('answers each role with the status in the table', () => {
    const actual = ROLES.map((role) => `${role}: ${getEffectiveStatus(replies[role])}`);

    expect(actual).toEqual(ROLES.map((role, index) => `${role}: ${ALL_ROUTES[route].statuses[index]}`));
  });

  if (route.startsWith('GET')) {
    test('shows outsiders nothing of the owner’s diary', () => {
      const privatePattern = new RegExp(`${scenario.privateText}|${scenario.petId}`);
      const successfulRoles = OUTSIDERS.filter((role) => replies[role].status < 400);

      expect(successfulRoles.filter((role) => privatePattern.test(replies[role].bytes))).toEqual([]);
    });
  }

  if (OPERATIONS[route]?.reply) {
    test('replies as the OpenAPI file says', () => {
      expect(OPERATIONS[route].reply.parse(replies.owner.body)).toEqual(replies.owner.body);
    });
  }
});

test('POST /sync accepts a pet’s entry from its members only', async () => {
  const { replies } = await callAsEveryRole('POST /sync');

  expect(ROLES.filter((role) => replies[role].body.results?.[0].ok)).toEqual(['carer', 'owner']);
});
