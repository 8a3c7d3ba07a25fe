import { REPORTERS_TO_HIDE } from '@pawmanac/core/community/post';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { enforceHourlyLimit } from '../rateLimits/enforce';

/** New posts and edits share one limit. */
export function enforcePostLimit(context: ServerContext, authorId: string): Promise<void> {
  return enforceHourlyLimit(context, { name: 'posts', subject: authorId, maximum: LIMITS.postsPerHour });
}

export async function assertNotSuspended(stores: Stores, userId: string): Promise<void> {
  if (await stores.community.isSuspended(userId))
    throw new AppError('forbidden', 'the account is suspended from the community');
}

/** A failed delivery is logged and does not fail the report: the post is in the queue either way. */
async function notifyOperators({ mailer, logger, options }: ServerContext, postId: string): Promise<void> {
  const queueUrl = options.publicUrl ? new URL('/admin', options.publicUrl).href : '/admin';
  const message = {
    subject: 'A Pawmanac post is hidden and needs review',
    text: `${REPORTERS_TO_HIDE} people reported post ${postId}, so it is hidden until you review it.\n\nThe moderation queue is at ${queueUrl}\n`,
  };
  await Promise.all(
    (options.operatorEmails ?? []).map((to) =>
      mailer
        .sendMail({ to, ...message })
        .catch(({ code }: NodeJS.ErrnoException) => logger.error({ code }, 'SMTP delivery failed')),
    ),
  );
}

export async function reportPost(
  context: ServerContext,
  reporterId: string,
  postId: string,
  reason: string,
): Promise<void> {
  await assertNotSuspended(context.database.stores, reporterId);
  const isNewlyHidden = await context.database.transaction(async ({ community }) => {
    // The lock makes concurrent reporters count each other's reports.
    const post = await community.lockPost(postId);
    if (!post) throw new AppError('not_found', `post ${postId} not found`);
    if (post.authorId === reporterId)
      throw new AppError('forbidden', 'an author cannot report their own post');
    if (post.removedAt) return false;
    await community.insertReport({ postId, reporterId, reason, createdAt: new Date(context.getTime()) });
    if (post.hidden || (await community.countOpenReports(postId)) < REPORTERS_TO_HIDE) return false;
    await community.updatePost(postId, { hidden: true });
    return true;
  });
  if (isNewlyHidden) await notifyOperators(context, postId);
}

export async function blockUser(stores: Stores, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) throw new AppError('invalid', 'userId: a user cannot block themselves');
  if (!(await stores.auth.findUser(blockedId))) throw new AppError('not_found', 'userId: user not found');
  await stores.community.setBlock(blockerId, blockedId, true);
}
