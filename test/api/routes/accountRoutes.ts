import { createAccount, createEmail, sendRequest, setCarer } from '../../support/account';
import {
  allowEveryone,
  allowMembers,
  allowOwner,
  hideFromOthers,
  allowSignedIn,
  type RouteCase,
  type Scenario,
} from './scenario';

async function createInviteCode({ owner, petId }: Scenario) {
  return { code: (await owner.createResource('/invites', { petId })).code };
}

async function addOtherCarer({ server, petId }: Scenario) {
  const otherCarer = await createAccount(server);
  await setCarer(server, petId, otherCarer);
  return otherCarer.user.id;
}

async function offerHandover({ owner, petId }: Scenario, userId: string) {
  await owner.request('POST', `/pets/${petId}/handover`, { userId });
  return { params: { petId } };
}

async function exportArchive({ carer }: Scenario) {
  return (await carer.request('GET', '/archive')).bytes;
}

export const ACCOUNT_ROUTES: Record<string, RouteCase> = {
  'GET /health': { statuses: allowEveryone(200) },
  'POST /auth/code': {
    statuses: allowEveryone(204),
    createRequest: () => ({ body: { email: createEmail() } }),
  },
  'POST /auth/verify': {
    statuses: allowEveryone(200),
    async createRequest({ server }) {
      const email = createEmail();
      await sendRequest(server, 'POST', '/auth/code', { email });
      return { body: { email, code: server.mail.findCode(email) } };
    },
  },
  'POST /auth/sign-out': { statuses: allowSignedIn(204) },
  'POST /auth/sign-out-others': { statuses: allowSignedIn(204) },

  'GET /me': { statuses: allowSignedIn(200) },
  'PATCH /me': { statuses: allowSignedIn(200), createRequest: () => ({ body: { displayName: 'Carer' } }) },
  'POST /me/email/code': {
    statuses: allowSignedIn(204),
    createRequest: () => ({ body: { email: createEmail() } }),
  },
  'POST /me/email': {
    statuses: allowSignedIn(200),
    async createRequest(scenario, role) {
      const email = createEmail();
      await (scenario[role] ?? scenario.owner).request('POST', '/me/email/code', { email });
      return { body: { email, code: scenario.server.mail.findCode(email) } };
    },
  },
  'POST /me/deletion/code': { statuses: allowSignedIn(204) },
  'POST /me/deletion': {
    statuses: [401, 400, 400, 400, 204, 400],
    async createRequest({ server, owner }) {
      if (!server.mail.findCode(owner.user.email)) await owner.request('POST', '/me/deletion/code');
      return { body: { code: server.mail.findCode(owner.user.email) } };
    },
  },

  'GET /archive': { statuses: allowSignedIn(200) },
  'POST /archive/uploads': {
    statuses: allowSignedIn(201),
    createRequest: async (scenario) => ({ zip: await exportArchive(scenario) }),
  },
  'POST /archive/imports': {
    statuses: hideFromOthers(200),
    async createRequest(scenario) {
      const zip = new Blob([await exportArchive(scenario)], { type: 'application/zip' });
      return { body: { uploadId: (await scenario.owner.createResource('/archive/uploads', zip)).uploadId } };
    },
  },

  'GET /invites': {
    statuses: allowOwner(200),
    async createRequest(scenario) {
      await createInviteCode(scenario);
      return { query: { petId: scenario.petId } };
    },
  },
  'POST /invites': { statuses: allowOwner(201), createRequest: ({ petId }) => ({ body: { petId } }) },
  'POST /invites/redeem': {
    statuses: allowSignedIn(200),
    createRequest: async (scenario) => ({ body: await createInviteCode(scenario) }),
  },
  'DELETE /invites/:code': {
    statuses: allowOwner(204),
    createRequest: async (scenario) => ({ params: await createInviteCode(scenario) }),
  },
  'GET /pets/:petId/members': {
    statuses: allowMembers(200),
    createRequest: ({ petId }) => ({ params: { petId } }),
  },
  'DELETE /pets/:petId/members/:userId': {
    statuses: allowOwner(204),
    createRequest: async (scenario) => ({
      params: { petId: scenario.petId, userId: await addOtherCarer(scenario) },
    }),
  },
  'POST /pets/:petId/handover': {
    statuses: allowOwner(204),
    createRequest: ({ petId, carer }) => ({ params: { petId }, body: { userId: carer.user.id } }),
  },
  'DELETE /pets/:petId/handover': {
    statuses: allowOwner(204),
    createRequest: async (scenario) => offerHandover(scenario, await addOtherCarer(scenario)),
  },
  'POST /pets/:petId/handover/accept': {
    statuses: [401, 404, 404, 204, 404, 404],
    createRequest: (scenario) => offerHandover(scenario, scenario.carer.user.id),
  },
};
