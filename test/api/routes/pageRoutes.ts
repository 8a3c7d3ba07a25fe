import { randomUUID } from 'node:crypto';
import { createPost, uploadImage } from '../../support/community';
import { allowEveryone, type RouteCase, type Scenario } from './scenario';

/** In this table, a redirect to the sign-in page counts as 401. */
const allowOperator = (status: number) => [401, 401, 401, 401, 401, status];

const TABLE = 'coupons';

function buildCoupon() {
  return { title: randomUUID(), code: randomUUID(), validTo: '2999-01-01' };
}

function buildCouponCsv() {
  const coupon = buildCoupon();
  return `${Object.keys(coupon)}\n${Object.values(coupon)}`;
}

async function createItemRequest({ server }: Scenario) {
  const id = randomUUID();
  await server.context.database.stores.catalogs.insertItems(TABLE, [{ ...buildCoupon(), id }]);
  return { params: { table: TABLE, id }, body: buildCoupon() };
}

async function createImportRequest({ operatorClient }: Scenario) {
  const { location } = await operatorClient.uploadCsv(TABLE, buildCouponCsv());
  return { params: { table: TABLE, id: location.split('/').at(-1) } };
}

const createTableRequest = () => ({
  params: { table: TABLE },
  query: { q: '', page: 1 },
  body: buildCoupon(),
});
const createListRequest = () => ({ query: { page: 1 } });

export const BACK_OFFICE_ROUTES: Record<string, RouteCase> = {
  'GET /admin/sign-in': { statuses: allowEveryone(200) },
  'POST /admin/sign-in': {
    statuses: allowEveryone(200),
    createRequest: ({ owner }) => ({ body: { email: owner.user.email } }),
  },
  'POST /admin/verify': {
    statuses: [400, 400, 400, 400, 400, 303],
    // Each role enters the latest code that its own address could obtain.
    async createRequest(scenario, role) {
      const { user, request } = scenario[role] ?? scenario.nonMember;
      await request('POST', '/auth/code', { email: user.email });
      await scenario.operatorClient.submitForm('/admin/sign-in', { email: user.email });
      return { body: { email: user.email, code: scenario.server.mail.findCode(user.email) } };
    },
  },
  'POST /admin/sign-out': { statuses: allowEveryone(401) },

  'GET /admin': { statuses: allowOperator(200), createRequest: createListRequest },
  'GET /admin/removed-posts': { statuses: allowOperator(200), createRequest: createListRequest },
  'POST /admin/posts/:id/review': {
    statuses: allowOperator(303),
    createRequest: async ({ owner }) => ({
      params: { id: (await createPost(owner)).id },
      body: { decision: 'remove' },
    }),
  },
  'GET /admin/media/:key': {
    statuses: allowOperator(200),
    async createRequest({ owner }) {
      const { mediaKeys } = await createPost(owner, { mediaKeys: [await uploadImage(owner)] });
      return { params: { key: mediaKeys[0] } };
    },
  },

  'GET /admin/tables/:table': { statuses: allowOperator(200), createRequest: createTableRequest },
  'GET /admin/tables/:table/export': { statuses: allowOperator(200), createRequest: createTableRequest },
  'GET /admin/tables/:table/new': { statuses: allowOperator(200), createRequest: createTableRequest },
  'POST /admin/tables/:table/new': { statuses: allowOperator(303), createRequest: createTableRequest },
  'GET /admin/tables/:table/items/:id': { statuses: allowOperator(200), createRequest: createItemRequest },
  'POST /admin/tables/:table/items/:id': { statuses: allowOperator(303), createRequest: createItemRequest },
  'POST /admin/tables/:table/items/:id/delete': {
    statuses: allowOperator(303),
    createRequest: createItemRequest,
  },
  'GET /admin/tables/:table/imports': { statuses: allowOperator(200), createRequest: createTableRequest },
  'POST /admin/tables/:table/imports': {
    statuses: allowOperator(303),
    createRequest: () => ({ params: { table: TABLE }, file: buildCouponCsv() }),
  },
  'GET /admin/tables/:table/imports/:id': {
    statuses: allowOperator(200),
    createRequest: createImportRequest,
  },
  'POST /admin/tables/:table/imports/:id': {
    statuses: allowOperator(303),
    createRequest: createImportRequest,
  },

  'GET /admin/accounts': { statuses: allowOperator(200), createRequest: createListRequest },
  'POST /admin/accounts': {
    statuses: allowOperator(303),
    createRequest: ({ owner }) => ({ body: { email: owner.user.email } }),
  },
  'GET /admin/accounts/:id': {
    statuses: allowOperator(200),
    createRequest: ({ owner }) => ({ params: { id: owner.user.id } }),
  },
  'POST /admin/accounts/:id/premium': {
    statuses: allowOperator(303),
    createRequest: ({ owner }) => ({ params: { id: owner.user.id }, body: { isPremium: true } }),
  },
  'POST /admin/accounts/:id/suspension': {
    statuses: allowOperator(303),
    createRequest: ({ owner }) => ({ params: { id: owner.user.id }, body: { isSuspended: true } }),
  },

  'GET /admin/missed-scans': { statuses: allowOperator(200), createRequest: createListRequest },
  'POST /admin/missed-scans/dismiss': {
    statuses: allowOperator(303),
    createRequest: () => ({ body: { code: '123' } }),
  },
  'GET /admin/log': { statuses: allowOperator(200), createRequest: createListRequest },
  'POST /admin/log/:id/undo': {
    statuses: allowOperator(303),
    async createRequest(scenario) {
      const { params } = await createItemRequest(scenario);
      const { location } = await scenario.operatorClient.submitForm(
        `/admin/tables/${TABLE}/items/${params.id}/delete`,
      );
      return { params: { id: new URL(location, scenario.server.url).searchParams.get('undo') } };
    },
  },
};

/** The test's web directory holds only `index.html`. */
export const WEB_APP_ROUTES: Record<string, RouteCase> = {
  'GET /': { statuses: allowEveryone(302) },
  'GET /app{/*screen}': {
    statuses: allowEveryone(200),
    createRequest: () => ({ params: { screen: 'records' } }),
  },
  'GET /:name.:extension': {
    statuses: allowEveryone(200),
    createRequest: () => ({ params: { name: 'index', extension: 'html' } }),
  },
  'GET /_expo/*file': {
    statuses: allowEveryone(404),
    createRequest: () => ({ params: { file: 'missing.js' } }),
  },
  'GET /assets/*file': {
    statuses: allowEveryone(404),
    createRequest: () => ({ params: { file: 'missing.png' } }),
  },
};
