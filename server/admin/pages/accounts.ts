import type { User } from '@pawmanac/core/accounts/user';
import { emailField, idField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import type { Request, Response, Router } from 'express';
import { z } from 'zod';
import { updateUser } from '../../auth/users';
import type { ServerContext } from '../../context';
import { commitLoggedChange } from '../log';
import { readRequestedPage } from '../paging';
import { redirectWithNotice, renderPage } from '../render';

const premiumSchema = z.object({ isPremium: z.stringbool() });
const suspensionSchema = z.object({ isSuspended: z.stringbool() });

export function addAccountRoutes(router: Router, context: ServerContext): void {
  const { stores } = context.database;

  async function getRequestedUser(request: Request): Promise<User> {
    const user = await stores.auth.findUser(parseInput(idField, request.params.id, 'id'));
    if (!user) throw new AppError('not_found', 'id: user not found');
    return user;
  }

  async function renderAccounts(
    request: Request,
    response: Response,
    search: { email: unknown; problem?: string },
  ): Promise<void> {
    renderPage(response, 'accounts', {
      title: 'Accounts',
      summary:
        'Find an account to change its Premium or its access to the community. Diaries can’t be read from here.',
      ...search,
      ...(await readRequestedPage(request, stores.admin.listSuspensions)),
    });
  }

  router
    .get('/admin/accounts', (request, response) => renderAccounts(request, response, { email: '' }))
    // A POST, so that the address stays out of URLs and access logs.
    .post('/admin/accounts', async (request, response) => {
      const email = emailField.safeParse(request.body.email).data;
      const user = email && (await stores.auth.findUserByEmail(email));
      if (user) return response.redirect(303, `/admin/accounts/${user.id}`);
      await renderAccounts(request, response.status(404), {
        email: request.body.email,
        problem: 'No account has exactly this address.',
      });
    })
    .get('/admin/accounts/:id', async (request, response) => {
      const { id, displayName, isPremium, createdAt } = await getRequestedUser(request);
      const isSuspended = await stores.community.isSuspended(id);
      renderPage(response, 'account', {
        title: 'Account',
        id,
        displayName,
        isPremium,
        createdAt,
        isSuspended,
      });
    })
    .post('/admin/accounts/:id/premium', async (request, response) => {
      const { id: userId } = await getRequestedUser(request);
      const { isPremium } = parseInput(premiumSchema, request.body);
      // Logged first, because updateUser commits on its own and no change may go unlogged.
      await commitLoggedChange(context, response, async () => ({
        action: isPremium ? 'Granted Premium' : 'Revoked Premium',
        userId,
      }));
      await updateUser(context, userId, { isPremium });
      redirectWithNotice(response, `/admin/accounts/${userId}`, 'saved');
    })
    .post('/admin/accounts/:id/suspension', async (request, response) => {
      const { id: userId } = await getRequestedUser(request);
      const { isSuspended } = parseInput(suspensionSchema, request.body);
      await commitLoggedChange(context, response, async ({ admin }) => {
        if (isSuspended) await admin.insertSuspension(userId, new Date(context.getTime()));
        else await admin.deleteSuspension(userId);
        return { action: isSuspended ? 'Suspended an account' : 'Lifted a suspension', userId };
      });
      redirectWithNotice(response, `/admin/accounts/${userId}`, 'saved');
    });
}
