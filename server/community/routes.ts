import { listCurrentCoupons } from '@pawmanac/core/community/coupons';
import type { CommunityStatus } from '@pawmanac/core/community/post';
import {
  acceptedAnswerSchema,
  blockSchema,
  couponQuerySchema,
  newPostSchema,
  postEditSchema,
  postListQuerySchema,
  reportSchema,
  seenAnswersSchema,
} from '@pawmanac/core/community/schemas';
import { idField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { Router, type Request } from 'express';
import type { ServerContext } from '../context';
import { acceptAnswer, markAnswersSeen, setPostDeletion } from './authorActions';
import { editPost } from './editPost';
import { publishPost } from './publishPost';
import { getVisiblePost, readPostPage } from './readPosts';
import { assertNotSuspended, blockUser, reportPost } from './safety';

function parsePostId(request: Request): string {
  return parseInput(idField, request.params.id, 'id');
}

export function createCommunityRouter(context: ServerContext): Router {
  const { database, getTime } = context;
  const { stores } = database;
  return Router()
    .get('/posts', async (request, response) => {
      const query = parseInput(postListQuerySchema, request.query);
      response.json(await readPostPage(stores, response.locals.user.id, query));
    })
    .post('/posts', async (request, response) => {
      const newPost = parseInput(newPostSchema, request.body);
      response.status(201).json(await publishPost(context, response.locals.user.id, newPost));
    })
    .get('/posts/:id', async (request, response) => {
      response.json(await getVisiblePost(stores, response.locals.user.id, parsePostId(request)));
    })
    .patch('/posts/:id', async (request, response) => {
      const edit = parseInput(postEditSchema, request.body);
      response.json(await editPost(context, response.locals.user.id, parsePostId(request), edit));
    })
    .delete('/posts/:id', async (request, response) => {
      await setPostDeletion(database, response.locals.user.id, parsePostId(request), new Date(getTime()));
      response.status(204).end();
    })
    .post('/posts/:id/restore', async (request, response) => {
      await setPostDeletion(database, response.locals.user.id, parsePostId(request), null);
      response.status(204).end();
    })
    .put('/posts/:id/like', async (request, response) => {
      const userId = response.locals.user.id;
      await assertNotSuspended(stores, userId);
      const post = await getVisiblePost(stores, userId, parsePostId(request));
      await stores.community.setLike(post.id, userId, true);
      response.status(204).end();
    })
    .delete('/posts/:id/like', async (request, response) => {
      await stores.community.setLike(parsePostId(request), response.locals.user.id, false);
      response.status(204).end();
    })
    .put('/posts/:id/accepted-answer', async (request, response) => {
      const { answerId } = parseInput(acceptedAnswerSchema, request.body);
      await acceptAnswer(database, response.locals.user.id, parsePostId(request), answerId);
      response.status(204).end();
    })
    .post('/posts/:id/seen-answers', async (request, response) => {
      const { answerIds } = parseInput(seenAnswersSchema, request.body);
      await markAnswersSeen(database, response.locals.user.id, parsePostId(request), answerIds);
      response.status(204).end();
    })
    .post('/posts/:id/report', async (request, response) => {
      const { reason } = parseInput(reportSchema, request.body ?? {});
      await reportPost(context, response.locals.user.id, parsePostId(request), reason);
      response.status(204).end();
    })
    .get('/blocks', async (_request, response) => {
      response.json({ items: await stores.community.listBlockedUsers(response.locals.user.id), next: null });
    })
    .post('/blocks', async (request, response) => {
      await blockUser(stores, response.locals.user.id, parseInput(blockSchema, request.body).userId);
      response.status(204).end();
    })
    .delete('/blocks/:userId', async (request, response) => {
      const { userId } = parseInput(blockSchema, request.params);
      await stores.community.setBlock(response.locals.user.id, userId, false);
      response.status(204).end();
    })
    .get('/community/status', async (_request, response) => {
      const userId = response.locals.user.id;
      response.json({
        hasAcceptedGuidelines: await stores.community.hasAcceptedGuidelines(userId),
        isSuspended: await stores.community.isSuspended(userId),
        newAnswerCount: await stores.community.countNewAnswers(userId),
      } satisfies CommunityStatus);
    })
    .put('/community/guidelines', async (_request, response) => {
      await stores.community.insertGuidelineAcceptance(response.locals.user.id, new Date(getTime()));
      response.status(204).end();
    })
    .get('/coupons', async (request, response) => {
      const { today } = parseInput(couponQuerySchema, request.query);
      response.json({
        items: listCurrentCoupons(await stores.catalogs.listItems('coupons'), getTime(), today),
      });
    });
}
