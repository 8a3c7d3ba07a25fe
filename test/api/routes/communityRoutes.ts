import { createAccount } from '../../support/account';
import { createAnswer, createQuestion } from '../../support/community';
import { hideFromOthers, allowSignedIn, type RouteCase, type Scenario } from './scenario';

const AUTHOR_STATUSES = [401, 403, 403, 403, 204, 403];

async function createQuestionRequest({ owner }: Scenario) {
  return { params: { id: (await createQuestion(owner)).id } };
}

async function createAnsweredQuestion({ owner, carer }: Scenario) {
  const question = await createQuestion(owner);
  return { params: { id: question.id }, answerId: (await createAnswer(carer, question)).id };
}

async function createOtherUser({ server }: Scenario) {
  return { userId: (await createAccount(server)).user.id };
}

export const COMMUNITY_ROUTES: Record<string, RouteCase> = {
  'GET /posts': { statuses: allowSignedIn(200), createRequest: () => ({ query: { kind: 'question' } }) },
  'POST /posts': { statuses: allowSignedIn(201), createRequest: () => ({ body: { text: 'A sunny nap' } }) },
  'GET /posts/:id': { statuses: allowSignedIn(200), createRequest: createQuestionRequest },
  'PATCH /posts/:id': {
    statuses: [401, 403, 403, 403, 200, 403],
    createRequest: async (scenario) => ({
      ...(await createQuestionRequest(scenario)),
      body: { text: 'Edited' },
    }),
  },
  'DELETE /posts/:id': { statuses: AUTHOR_STATUSES, createRequest: createQuestionRequest },
  'POST /posts/:id/restore': {
    statuses: hideFromOthers(204),
    async createRequest(scenario) {
      const request = await createQuestionRequest(scenario);
      await scenario.owner.request('DELETE', `/posts/${request.params.id}`);
      return request;
    },
  },
  'PUT /posts/:id/like': { statuses: allowSignedIn(204), createRequest: createQuestionRequest },
  'DELETE /posts/:id/like': { statuses: allowSignedIn(204), createRequest: createQuestionRequest },
  'POST /posts/:id/report': {
    statuses: [401, 204, 204, 204, 403, 204],
    createRequest: createQuestionRequest,
  },
  'PUT /posts/:id/accepted-answer': {
    statuses: AUTHOR_STATUSES,
    async createRequest(scenario) {
      const { params, answerId } = await createAnsweredQuestion(scenario);
      return { params, body: { answerId } };
    },
  },
  'POST /posts/:id/seen-answers': {
    statuses: AUTHOR_STATUSES,
    async createRequest(scenario) {
      const { params, answerId } = await createAnsweredQuestion(scenario);
      return { params, body: { answerIds: [answerId] } };
    },
  },
  'GET /blocks': { statuses: allowSignedIn(200) },
  'POST /blocks': {
    statuses: allowSignedIn(204),
    createRequest: async (scenario) => ({ body: await createOtherUser(scenario) }),
  },
  'DELETE /blocks/:userId': {
    statuses: allowSignedIn(204),
    createRequest: async (scenario) => ({ params: await createOtherUser(scenario) }),
  },
  'GET /community/status': { statuses: allowSignedIn(200) },
  'PUT /community/guidelines': { statuses: allowSignedIn(204) },
  'GET /coupons': { statuses: allowSignedIn(200) },
};
