import * as accounts from '@pawmanac/core/accounts/schemas';
import { importRequestSchema } from '@pawmanac/core/archive/schemas';
import * as community from '@pawmanac/core/community/schemas';
import { idField, labelField, mediaKeyField } from '@pawmanac/core/entities/fields';
import { LIMITS } from '@pawmanac/core/limits';
import * as sync from '@pawmanac/server/sync/schemas';
import { z } from 'zod';
import { COLLECTION_OPERATIONS, createCatalogItemSchema } from './collections';
import type { Operations } from './operation';
import {
  archivePreviewSchema,
  createListSchema,
  createPageSchema,
  errorSchema,
  inviteSchema,
  memberSchema,
  postSchema,
  pullReplySchema,
  pushReplySchema,
  userSchema,
} from './replies';

const petIdSchema = z.object({ petId: idField });

const ACCOUNT_OPERATIONS: Operations = {
  'GET /health': {
    summary: 'Check that the database answers',
    isPublic: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  'POST /auth/code': { summary: 'Mail a sign-in code', isPublic: true, body: accounts.codeRequestSchema },
  'POST /auth/verify': {
    summary: 'Exchange a code for a token, creating the account on first use',
    isPublic: true,
    body: accounts.verifyRequestSchema,
    reply: z.object({ token: z.string(), user: userSchema }),
  },
  'POST /auth/sign-out': { summary: 'End this token' },
  'POST /auth/sign-out-others': { summary: 'End every other token' },
  'GET /me': { summary: 'Read the signed-in user', reply: userSchema },
  'PATCH /me': { summary: 'Change the display name', body: accounts.profileSchema, reply: userSchema },
  'POST /me/email/code': { summary: 'Mail a code to a new address', body: accounts.codeRequestSchema },
  'POST /me/email': { summary: 'Change the address', body: accounts.emailChangeSchema, reply: userSchema },
  'POST /me/deletion/code': {
    summary: 'Mail a code for deleting the account',
    body: accounts.deletionCodeRequestSchema,
  },
  'POST /me/deletion': { summary: 'Delete the account', body: accounts.confirmationSchema },
  'GET /archive': { summary: 'Export the whole diary', replyType: 'application/zip' },
  'POST /archive/uploads': {
    summary: 'Upload and check an archive',
    status: 201,
    bodyType: 'application/zip',
    reply: archivePreviewSchema,
  },
  'POST /archive/imports': {
    summary: 'Import an uploaded archive; each line has `progress`, and the last has `result`',
    body: importRequestSchema,
    replyType: 'application/x-ndjson',
  },
};

const SYNC_OPERATIONS: Operations = {
  'GET /sync': {
    summary: 'Pull changed rows, waiting up to `wait` seconds for one',
    query: sync.pullQuerySchema,
    reply: pullReplySchema,
  },
  'POST /sync': {
    summary: 'Push mutations; `set` has the changed fields of the schema `<Type>Fields`',
    body: z.object({ mutations: z.array(sync.mutationSchema).max(LIMITS.pushMutations) }),
    reply: pushReplySchema,
  },
  'POST /sync/heal': {
    summary: 'Resend rows of a diverged space',
    body: sync.healBodySchema,
    reply: z.object({ refused: z.array(z.object({ id: idField, error: errorSchema })) }),
  },
  'POST /sync/reset': {
    summary: 'Move a healed space back to the start of the cursor',
    body: sync.resetBodySchema,
    reply: z.object({ cursor: z.string() }),
  },
  'POST /sync/missing-media': {
    summary: 'List the caller’s own keys that have no file',
    body: sync.mediaCheckBodySchema,
    reply: sync.mediaCheckBodySchema,
  },
  'POST /media': {
    summary: 'Upload a photo, video or PDF; a retry with the same `key` stores nothing',
    status: 201,
    bodyType: 'multipart/form-data',
    body: z.object({ key: mediaKeyField.optional(), file: z.file() }),
    reply: z.object({ key: mediaKeyField }),
  },
  'GET /media/:key': {
    summary: 'Download a file; 206 for a `Range`',
    query: z.object({ size: z.literal('thumb').optional() }),
    replyType: '*/*',
  },
  'GET /catalogs': { summary: 'List the paths of the reference tables', reply: createListSchema(z.string()) },
  'GET /drugs/:code': {
    summary: 'Look up scanned text',
    reply: createCatalogItemSchema('drugs').extend({ code: z.string() }),
  },
};

const SHARING_OPERATIONS: Operations = {
  'GET /invites': {
    summary: 'List a pet’s open invites',
    query: petIdSchema,
    reply: createListSchema(inviteSchema),
  },
  'POST /invites': { summary: 'Create an invite', status: 201, body: petIdSchema, reply: inviteSchema },
  'POST /invites/redeem': {
    summary: 'Join a pet as a carer',
    body: z.object({ code: labelField }),
    reply: petIdSchema,
  },
  'DELETE /invites/:code': { summary: 'Revoke an invite' },
  'GET /pets/:petId/members': { summary: 'List the current members', reply: createListSchema(memberSchema) },
  'DELETE /pets/:petId/members/:userId': { summary: 'Remove a carer, or leave' },
  'POST /pets/:petId/handover': { summary: 'Offer the pet to a carer', body: z.object({ userId: idField }) },
  'DELETE /pets/:petId/handover': { summary: 'Withdraw or decline the offer' },
  'POST /pets/:petId/handover/accept': { summary: 'Become the owner' },
};

const COMMUNITY_OPERATIONS: Operations = {
  'GET /posts': {
    summary: 'List posts, questions or answers',
    query: community.postListQuerySchema,
    reply: createPageSchema(postSchema),
  },
  'POST /posts': { summary: 'Publish a post', status: 201, body: community.newPostSchema, reply: postSchema },
  'GET /posts/:id': { summary: 'Read a post', reply: postSchema },
  'PATCH /posts/:id': {
    summary: 'Edit the caller’s post',
    body: community.postEditSchema,
    reply: postSchema,
  },
  'DELETE /posts/:id': { summary: 'Delete the caller’s post' },
  'POST /posts/:id/restore': { summary: 'Undo the deletion' },
  'PUT /posts/:id/like': { summary: 'Like a post' },
  'DELETE /posts/:id/like': { summary: 'Remove the like' },
  'PUT /posts/:id/accepted-answer': { summary: 'Accept an answer', body: community.acceptedAnswerSchema },
  'POST /posts/:id/seen-answers': { summary: 'Mark answers as seen', body: community.seenAnswersSchema },
  'POST /posts/:id/report': { summary: 'Report a post', body: community.reportSchema },
  'GET /blocks': {
    summary: 'List blocked users',
    reply: createPageSchema(z.object({ userId: idField, displayName: z.string() })),
  },
  'POST /blocks': { summary: 'Block a user', body: community.blockSchema },
  'DELETE /blocks/:userId': { summary: 'Unblock a user' },
  'GET /community/status': {
    summary: 'Read the caller’s community status',
    reply: z.object({
      hasAcceptedGuidelines: z.boolean(),
      isSuspended: z.boolean(),
      newAnswerCount: z.int(),
    }),
  },
  'PUT /community/guidelines': { summary: 'Accept the guidelines' },
  'GET /coupons': {
    summary: 'List current coupons',
    query: community.couponQuerySchema,
    reply: createListSchema(createCatalogItemSchema('coupons')),
  },
};

export const OPERATIONS: Operations = {
  ...ACCOUNT_OPERATIONS,
  ...SYNC_OPERATIONS,
  ...COLLECTION_OPERATIONS,
  ...SHARING_OPERATIONS,
  ...COMMUNITY_OPERATIONS,
};
