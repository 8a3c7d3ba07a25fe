import { readFileSync } from 'node:fs';
import { Eta } from 'eta';
import type { Response } from 'express';
import { resolveServerPath } from '../paths';
import { getTablePath, TABLES } from './tables/definitions';

const NOTICES = {
  saved: 'Saved.',
  deleted: 'Deleted.',
  dismissed: 'Dismissed. The code comes back if it is scanned again.',
  imported: 'The rows were imported.',
  reviewed: 'The reports are closed and the post is no longer hidden.',
  removed: 'The post was removed. You can bring it back from Removed posts.',
  suspended: 'The post was removed and its author suspended.',
};

const NAVIGATION = [
  {
    title: 'Community',
    links: [
      { path: '/admin', label: 'Moderation queue' },
      { path: '/admin/removed-posts', label: 'Removed posts' },
    ],
  },
  {
    title: 'Catalogues',
    links: [
      ...TABLES.map((table) => ({ path: getTablePath(table), label: table.title })),
      { path: '/admin/missed-scans', label: 'Missed scans' },
    ],
  },
  {
    title: 'Service',
    links: [
      { path: '/admin/accounts', label: 'Accounts' },
      { path: '/admin/log', label: 'Log' },
    ],
  },
];

const eta = new Eta({ views: resolveServerPath('admin/views'), cache: true });
const stylesheet = ['theme', 'layout', 'controls']
  .map((name) => readFileSync(resolveServerPath(`admin/views/styles/${name}.css`), 'utf8'))
  .join('');

function formatInstant(instant: Date | string): string {
  return `${new Date(instant).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

/** Names a user without their e-mail address. */
function formatUser(userId: string, displayName: string | null): string {
  return `${displayName || 'No display name'} (${userId.slice(0, 8)})`;
}

export function renderPage(
  response: Response,
  view: string,
  data: { title: string; [name: string]: unknown },
): void {
  const { baseUrl, path, query } = response.req;
  const currentLink = NAVIGATION.flatMap(({ links }) => links)
    .filter((link) => (baseUrl + path).startsWith(link.path))
    .at(-1);
  const notice = Object.entries(NOTICES).find(([name]) => name === query.notice)?.[1];
  response.send(
    eta.render(view, {
      ...response.locals,
      navigation: NAVIGATION,
      currentLink,
      notice,
      stylesheet,
      formatInstant,
      formatUser,
      ...data,
    }),
  );
}

export function redirectWithNotice(
  response: Response,
  path: string,
  notice: keyof typeof NOTICES,
  parameters: Record<string, string> = {},
): void {
  response.redirect(303, `${path}?${new URLSearchParams({ ...parameters, notice })}`);
}
