import { normalizeInviteCode } from '@pawmanac/core/care/inviteCode';
import { idField, labelField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { LIMITS } from '@pawmanac/core/limits';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { limitHourlyFailures } from '../rateLimits/enforce';
import { listCurrentMembers, requireMember } from './access';
import { acceptHandover, cancelHandover, offerHandover, type PetRequest } from './handover';
import { createInvite, listOpenInvites, redeemInvite, revokeInvite } from './invites';
import { removeMember } from './members';

const petIdSchema = z.object({ petId: idField });
const userIdSchema = z.object({ userId: idField });
const codeSchema = z.object({ code: labelField.transform(normalizeInviteCode) });

function parsePetRequest(request: Request, response: Response): PetRequest {
  return { petId: parseInput(petIdSchema, request.params).petId, userId: response.locals.user.id };
}

export function createSharingRouter(context: ServerContext): Router {
  const { stores } = context.database;
  return Router()
    .get('/invites', async (request, response) => {
      const { petId } = parseInput(petIdSchema, request.query);
      response.json({ items: await listOpenInvites(context, petId, response.locals.user.id) });
    })
    .post('/invites', async (request, response) => {
      const { petId } = parseInput(petIdSchema, request.body);
      response.status(201).json(await createInvite(context, petId, response.locals.user.id));
    })
    .post('/invites/redeem', async (request, response) => {
      const { code } = parseInput(codeSchema, request.body);
      const userId = response.locals.user.id;
      const limit = { name: 'wrong invite codes', subject: userId, maximum: LIMITS.wrongInviteCodesPerHour };
      response.json({
        petId: await limitHourlyFailures(context, limit, () => redeemInvite(context, code, userId)),
      });
    })
    .delete('/invites/:code', async (request, response) => {
      await revokeInvite(context, parseInput(codeSchema, request.params).code, response.locals.user.id);
      response.status(204).end();
    })
    .get('/pets/:petId/members', async (request, response) => {
      const { petId, userId } = parsePetRequest(request, response);
      await requireMember(stores, petId, userId);
      response.json({ items: await listCurrentMembers(stores, petId) });
    })
    .delete('/pets/:petId/members/:userId', async (request, response) => {
      await removeMember(
        context,
        parsePetRequest(request, response),
        parseInput(userIdSchema, request.params).userId,
      );
      response.status(204).end();
    })
    .post('/pets/:petId/handover', async (request, response) => {
      await offerHandover(
        context,
        parsePetRequest(request, response),
        parseInput(userIdSchema, request.body).userId,
      );
      response.status(204).end();
    })
    .delete('/pets/:petId/handover', async (request, response) => {
      await cancelHandover(context, parsePetRequest(request, response));
      response.status(204).end();
    })
    .post('/pets/:petId/handover/accept', async (request, response) => {
      await acceptHandover(context, parsePetRequest(request, response));
      response.status(204).end();
    });
}
