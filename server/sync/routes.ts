import { groupBy } from '@pawmanac/core/collections';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { SECOND_MS } from '@pawmanac/core/limits';
import { isUploadedBy } from '@pawmanac/core/media/keys';
import type { Mutation, MutationResult } from '@pawmanac/core/sync/protocol';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { healSpace, resetCursor } from './heal';
import { pullPage } from './pull';
import { pushMutations } from './push';
import {
  healBodySchema,
  mediaCheckBodySchema,
  mutationSchema,
  pullQuerySchema,
  pushBodySchema,
  resetBodySchema,
} from './schemas';

/** A malformed mutation is refused together with its group. */
function parseMutations(inputs: readonly { id: string; group?: string }[]): {
  mutations: Mutation[];
  refusals: MutationResult[];
} {
  const mutations: Mutation[] = [];
  const refusals: MutationResult[] = [];
  for (const group of groupBy(inputs, (input) => input.group ?? input).values()) {
    try {
      mutations.push(...group.map((input) => parseInput(mutationSchema, input)));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      refusals.push(...group.map(({ id }) => ({ id, ok: false, error: error.toBody() })));
    }
  }
  return { mutations, refusals };
}

export function createSyncRouter(context: ServerContext): Router {
  return Router()
    .get('/sync', async (request, response) => {
      const { since, wait, limit } = parseInput(pullQuerySchema, request.query);
      const { tokenHash } = response.locals;
      const page = await pullPage(context, { tokenHash, since, limit }, wait * SECOND_MS, response);
      if (!page) return;
      const { rowFragments, ...fields } = page;
      const otherFields = JSON.stringify({ ...fields, serverTime: context.getTime() }).slice(1);
      response.type('json').send(`{"rows":[${rowFragments.join(',')}],${otherFields}`);
    })
    .post('/sync', async (request, response) => {
      const inputs = parseInput(pushBodySchema, request.body).mutations;
      const { mutations, refusals } = parseMutations(inputs);
      const results = [...(await pushMutations(context, response.locals.user, mutations)), ...refusals];
      const resultById = new Map(results.map((result) => [result.id, result]));
      response.json({ results: inputs.map(({ id }) => resultById.get(id)) });
    })
    .post('/sync/heal', async (request, response) => {
      response.json(await healSpace(context, response.locals, parseInput(healBodySchema, request.body)));
    })
    .post('/sync/reset', async (request, response) => {
      const body = parseInput(resetBodySchema, request.body);
      response.json({ cursor: await resetCursor(context, response.locals.tokenHash, body) });
    })
    .post('/sync/missing-media', async (request, response) => {
      const { keys } = parseInput(mediaCheckBodySchema, request.body);
      const ownKeys = keys.filter((key) => isUploadedBy(key, response.locals.user.id));
      response.json({ keys: await context.database.stores.rows.listMissingMediaKeys(ownKeys) });
    });
}
