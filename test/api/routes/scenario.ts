import { randomUUID } from 'node:crypto';
import { createAccount, sendRequest, setCarer } from '../../support/account';
import { addOperatorEmail, createBackOfficeClient, signInOperator } from '../../support/operator';
import type { TestServer } from '../../support/server';

export const ROLES = ['anonymous', 'nonMember', 'removedCarer', 'carer', 'owner', 'operator'] as const;
/** The members come last, because their calls can delete the pet. */
export const CALLING_ORDER: Role[] = ['anonymous', 'nonMember', 'removedCarer', 'operator', 'carer', 'owner'];

export type Role = (typeof ROLES)[number];
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export interface RouteRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Sent as JSON, or as a form to the back office. */
  body?: unknown;
  /** Sent as the multipart field `file`, beside the fields of `body`. */
  file?: Uint8Array | string;
  zip?: Uint8Array;
}

export interface RouteCase {
  /** The expected status for each of `ROLES`. */
  statuses: readonly number[];
  /** Prepares the owner's data and returns a valid request for it. Runs once for each role. */
  createRequest?: (scenario: Scenario, role: Role) => RouteRequest | Promise<RouteRequest>;
}

export const allowEveryone = (status: number) => ROLES.map(() => status);
export const allowSignedIn = (status: number) => [401, status, status, status, status, status];
export const allowMembers = (status: number) => [401, 404, 404, status, status, 404];
/** The carer sees the thing and may not do this to it. */
export const allowOwner = (status: number) => [401, 404, 404, 403, status, 404];
/** Only the owner sees the thing. */
export const hideFromOthers = (status: number) => [401, 404, 404, 404, status, 404];

export function isBackOfficeRoute(route: string) {
  return route.includes(' /admin');
}

function buildPath(pattern: string, { params = {}, query = {} }: RouteRequest) {
  const path = pattern
    .replace(/[{}]/g, '')
    .replace(/[:*](\w+)/g, (_match, name) => encodeURIComponent(String(params[name]).toWellFormed()));
  return `${path}?${encodeFields(query, new URLSearchParams())}`;
}

/** An array becomes a repeated field. */
function encodeFields<Target extends URLSearchParams | FormData>(fields: object, target: Target) {
  for (const [name, values] of Object.entries(fields))
    for (const value of [values].flat())
      target.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  return target;
}

function encodeBody({ body, file, zip }: RouteRequest, formFields?: object) {
  if (zip) return new Blob([zip], { type: 'application/zip' });
  const fields = { ...(body as object), ...formFields };
  if (file === undefined) return formFields ? encodeFields(fields, new URLSearchParams()) : body;
  const form = encodeFields(fields, new FormData());
  form.append('file', new Blob([file]));
  return form;
}

async function openBackOffice(server: TestServer, operatorEmail?: string) {
  if (operatorEmail) return signInOperator(server, operatorEmail);
  const visitor = createBackOfficeClient(server);
  await visitor.getPage('/admin/sign-in');
  return visitor;
}

/** A pet and a user in each role, for calls to `route`. The operator also has an ordinary account. */
export async function createScenario(server: TestServer, route: string) {
  const operatorEmail = addOperatorEmail(server);
  const [nonMember, removedCarer, carer, owner, operator] = await Promise.all(
    [{}, {}, {}, {}, { email: operatorEmail }].map((profile) => createAccount(server, profile)),
  );
  const accounts = { anonymous: undefined, nonMember, removedCarer, carer, owner, operator };
  const privateText = `private-${randomUUID()}`;
  const petId = (await owner.createPet({ name: privateText })).id;
  await setCarer(server, petId, carer);
  await setCarer(server, petId, removedCarer, { isRemoved: true });
  const [visitorClient, operatorClient] = isBackOfficeRoute(route)
    ? [await openBackOffice(server), await openBackOffice(server, operatorEmail)]
    : [];

  function callRoute(role: Role, request: RouteRequest = {}) {
    const [method, pattern] = route.split(' ');
    const session = (role === 'operator' ? operatorClient : visitorClient)?.state;
    const body =
      method === 'GET' ? undefined : encodeBody(request, session && { csrfToken: session.csrfToken });
    return sendRequest(server, method, buildPath(pattern, request), body, {
      ...(accounts[role] && { Authorization: `Bearer ${accounts[role].token}` }),
      ...(session && { Cookie: session.cookie }),
    });
  }

  return { ...accounts, server, petId, privateText, operatorClient, callRoute };
}
