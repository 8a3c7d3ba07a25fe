import { POST_KINDS } from '@pawmanac/core/community/post';
import { ERROR_STATUS } from '@pawmanac/core/errors';
import { z } from 'zod';

const id = z.guid();
const instant = z.iso.datetime();

export const errorSchema = z
  .object({ code: z.enum(Object.keys(ERROR_STATUS)), message: z.string() })
  .meta({ id: 'Error' });

export const userSchema = z
  .object({ id, email: z.string(), displayName: z.string(), isPremium: z.boolean(), createdAt: instant })
  .meta({ id: 'User' });

export const memberSchema = z
  .object({
    petId: id,
    userId: id,
    displayName: z.string(),
    role: z.enum(['owner', 'carer']),
    joinedAt: instant,
    leftAt: instant.nullable(),
  })
  .meta({ id: 'Member' });

export const inviteSchema = z
  .object({ code: z.string(), petId: id, createdBy: id, expiresAt: instant, usedBy: id.nullable() })
  .meta({ id: 'Invite' });

const syncRowSchema = z
  .object({
    space: id,
    id,
    type: z.string(),
    version: z.int(),
    data: z
      .record(z.string(), z.unknown())
      .describe('The fields of `type`, with `authorId`, `deleted` and `purged`.'),
    stamps: z.record(z.string(), z.int()).describe('Epoch milliseconds by field; `*` is the creation.'),
  })
  .meta({ id: 'SyncRow' });

export const pullReplySchema = z.object({
  rows: z.array(syncRowSchema),
  cursor: z.string().describe('The `since` of the next request.'),
  more: z.boolean(),
  removed: z.array(id).describe('Spaces that the device must wipe.'),
  diverged: z.array(id).describe('Spaces to send to `POST /sync/heal`, because the server was restored.'),
  suspended: z.array(id).describe('Spaces whose membership was lost in a restore.'),
  user: userSchema,
  members: z.array(memberSchema),
  serverTime: z.int().describe('Epoch milliseconds.'),
});

export const pushReplySchema = z.object({
  results: z.array(z.object({ id: z.string(), ok: z.boolean(), error: errorSchema.optional() })),
});

export const postSchema = z
  .object({
    id,
    authorId: id,
    authorName: z.string(),
    kind: z.enum(POST_KINDS),
    parentId: id.nullable(),
    text: z.string(),
    mediaKeys: z.array(z.string()),
    hidden: z.boolean(),
    createdAt: instant,
    editedAt: instant.nullable(),
    likeCount: z.int(),
    isLiked: z.boolean(),
    answerCount: z.int(),
    acceptedAnswerId: id.nullable(),
    newAnswerIds: z.array(id),
  })
  .meta({ id: 'Post' });

export const archivePreviewSchema = z.object({
  uploadId: id,
  exportedAt: instant,
  pets: z.array(z.object({ id, name: z.string(), isInDiary: z.boolean() })),
  entryCount: z.int(),
  mediaCount: z.int(),
  videoCount: z.int(),
});

export function createListSchema(item: z.ZodType) {
  return z.object({ items: z.array(item) });
}

export function createPageSchema(item: z.ZodType) {
  return createListSchema(item).extend({
    next: z.string().nullable().describe('The `after` of the next page.'),
  });
}
