import { randomUUID } from 'node:crypto';
import { BUILT_IN_TYPE_IDS } from '@pawmanac/core/records/builtInTypes';
import { issueCredentials, updateUser } from '@pawmanac/server/auth/users';
import { changeSpaces } from '@pawmanac/server/spaces/commit';
import type { TestServer } from './server';

export type TestAccount = Awaited<ReturnType<typeof createAccount>>;

export function createEmail(tag = '') {
  return `user-${randomUUID().slice(0, 8)}${tag}@pawmanac.test`;
}

export async function sendRequest(
  server: { url: string },
  method: string,
  path: string,
  body?: unknown,
  headers = {},
) {
  const isJson =
    body !== undefined && ![FormData, URLSearchParams, Blob].some((bodyType) => body instanceof bodyType);
  const response = await fetch(server.url + path, {
    method,
    headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
    redirect: 'manual',
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const hasJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: hasJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

/** A signed-in user who calls the API over HTTP. */
export async function createAccount(
  server: TestServer,
  { email = createEmail(), ...profile }: { email?: string; isPremium?: boolean; displayName?: string } = {},
) {
  const issued = await issueCredentials(server.context, email);
  const user =
    Object.keys(profile).length > 0 ? await updateUser(server.context, issued.user.id, profile) : issued.user;
  const request = (method: string, path: string, body?: unknown, headers = {}) =>
    sendRequest(server, method, path, body, { Authorization: `Bearer ${issued.token}`, ...headers });

  async function createResource(path: string, body: object) {
    const reply = await request('POST', path, body);
    if (reply.status >= 300)
      throw new Error(`POST ${path} returned ${reply.status}: ${reply.body?.error.message}`);
    return reply.body;
  }

  return {
    user,
    token: issued.token,
    request,
    createResource,
    createPet: (fields = {}) => createResource('/pets', { name: 'Miso', species: 'cat', ...fields }),
    createRecord: (petId: string, fields = {}) =>
      createResource('/records', {
        petId,
        typeId: BUILT_IN_TYPE_IDS.note,
        at: new Date().toISOString(),
        ...fields,
      }),
    listItems: async (path: string) => (await request('GET', path)).body.items,
    pullPage: async (since = '', query = '') => (await request('GET', `/sync?since=${since}${query}`)).body,
    async pushWrites(writes: object[]) {
      const mutations = writes.map((write) => ({ id: randomUUID(), at: server.context.getTime(), ...write }));
      return (await request('POST', '/sync', { mutations })).body.results;
    },
    uploadFile(bytes: Uint8Array, key?: string) {
      const form = new FormData();
      if (key) form.append('key', key);
      form.append('file', new Blob([bytes]));
      return request('POST', '/media', form);
    },
  };
}

/** Adds `carer` to the pet, or removes them, without going through an invite. */
export function setCarer(server: TestServer, petId: string, carer: TestAccount, { isRemoved = false } = {}) {
  const membership = {
    space: petId,
    userId: carer.user.id,
    role: 'carer' as const,
    joinedAt: new Date(),
    leftAt: isRemoved ? new Date() : null,
  };
  return changeSpaces(server.context, [petId, carer.user.id], ({ spaces }) => spaces.putMember(membership));
}
