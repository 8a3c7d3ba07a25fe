import { z } from 'zod';
import { dateField, idField, labelField, mediaKeyField, textField } from '../entities/fields';
import { LIMITS } from '../limits';
import { POST_FILTERS, POST_KINDS } from './post';

const REPORT_REASON_LENGTH = 500;

const postImagesField = z.array(mediaKeyField).max(LIMITS.photosPerEntry);

export const newPostSchema = z
  .object({
    /** Made by the device, so that a retry finds the post instead of repeating it. */
    id: idField.optional(),
    kind: z.enum(POST_KINDS).default('post'),
    parentId: idField.nullable().default(null),
    text: textField.default(''),
    mediaKeys: postImagesField.default([]),
  })
  .refine(({ kind, parentId }) => (kind === 'answer') === (parentId !== null), {
    path: ['parentId'],
    message: 'must be set for an answer and only for an answer',
  })
  .superRefine(({ kind, text, mediaKeys }, context) => {
    if (text === '' && (kind !== 'post' || mediaKeys.length === 0))
      context.addIssue({ code: 'custom', path: ['text'], input: text, message: 'must not be empty' });
  });
export type NewPost = z.output<typeof newPostSchema>;

/** `mediaKeys` holds the post's own keys of the images to keep, and the uploaded keys of those to add. */
export const postEditSchema = z.object({ text: textField, mediaKeys: postImagesField }).partial();
export type PostEdit = z.output<typeof postEditSchema>;

export const postListQuerySchema = z
  .object({
    /** Ignored when `parentId` selects answers or `q` selects questions. */
    kind: z.enum(POST_KINDS).default('post'),
    parentId: idField.optional(),
    filter: z.enum(POST_FILTERS).default('all'),
    /** Searches questions. */
    q: labelField.default(''),
    after: z
      .string()
      .regex(/^(\d{1,15}(_\d)?)?$/)
      .default(''),
  })
  .refine(({ kind, parentId }) => kind !== 'answer' || parentId !== undefined, {
    path: ['parentId'],
    message: 'is required to list answers',
  });
export type PostListQuery = z.output<typeof postListQuerySchema>;

export const reportSchema = z.object({ reason: textField.max(REPORT_REASON_LENGTH).default('') });
export const acceptedAnswerSchema = z.object({ answerId: idField.nullable() });
export const seenAnswersSchema = z.object({ answerIds: z.array(idField) });
export const blockSchema = z.object({ userId: idField });
export const couponQuerySchema = z.object({ today: dateField.optional() });
