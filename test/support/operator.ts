import { DEMO_EMAILS } from '../../dev/server/demo/household';
import { createEmail } from './account';
import type { TestServer } from './server';

/** A back office visitor who keeps the cookie and the latest page's CSRF token, as a browser would. */
export function createBackOfficeClient(server: { url: string }, headers = {}) {
  const state = { cookie: '', csrfToken: '' };

  async function sendRequest(path: string, init: RequestInit = {}) {
    const response = await fetch(server.url + path, {
      ...init,
      headers: { ...headers, Cookie: state.cookie },
      redirect: 'manual',
    });
    const text = await response.text();
    const setCookie = response.headers.get('set-cookie');
    state.cookie = setCookie?.split(';')[0] ?? state.cookie;
    state.csrfToken = /name="csrfToken" value="([^"]+)"/.exec(text)?.[1] ?? state.csrfToken;
    return { status: response.status, location: response.headers.get('location'), setCookie, text };
  }

  return {
    state,
    getPage: (path: string) => sendRequest(path),
    submitForm: (path: string, fields = {}) =>
      sendRequest(path, {
        method: 'POST',
        body: new URLSearchParams({ csrfToken: state.csrfToken, ...fields }),
      }),
    uploadCsv(tableName: string, csv: string | Uint8Array, csrfToken = state.csrfToken) {
      const body = new FormData();
      body.append('csrfToken', csrfToken);
      body.append('file', new Blob([csv]), 'table.csv');
      return sendRequest(`/admin/tables/${tableName}/imports`, { method: 'POST', body });
    },
  };
}

export async function signInOperator(server: Pick<TestServer, 'url' | 'mail'>, email = DEMO_EMAILS.operator) {
  const client = createBackOfficeClient(server);
  await client.getPage('/admin/sign-in');
  await client.submitForm('/admin/sign-in', { email });
  const signInReply = await client.submitForm('/admin/verify', { email, code: server.mail.findCode(email) });
  await client.getPage('/admin');
  return { ...client, signInReply };
}

/** Lists a new address in OPERATOR_EMAILS, so that tests do not share the hourly limit on codes. */
export function addOperatorEmail({ context: { options } }: TestServer) {
  const email = createEmail();
  options.operatorEmails = [...options.operatorEmails, email];
  return email;
}
