import { groupBy } from '@pawmanac/core/collections';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { SECOND_MS } from '@pawmanac/core/limits';
import type { Mutation, MutationResult } from '@pawmanac/core/sync/protocol';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { pullPage } from './pull';
import { pushMutations } from './push';
import { mutationSchema, pullQuerySchema, pushBodySchema } from './schemas';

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
      const disconnect = new AbortController();
      response.on('close', () => disconnect.abort());
      const { rowFragments, ...page } = await pullPage(
        context,
        { tokenHash: response.locals.tokenHash, since, limit },
        wait * SECOND_MS,
        disconnect.signal,
      );
      const otherFields = JSON.stringify({ ...page, serverTime: context.getTime() }).slice(1);
      response.type('json').send(`{"rows":[${rowFragments.join(',')}],${otherFields}`);
    })
    .post('/sync', async (request, response) => {
      const inputs = parseInput(pushBodySchema, request.body).mutations;
      const { mutations, refusals } = parseMutations(inputs);
      const results = [...(await pushMutations(context, response.locals.user, mutations)), ...refusals];
      const resultById = new Map(results.map((result) => [result.id, result]));
      response.json({ results: inputs.map(({ id }) => resultById.get(id)) });
    });
}
