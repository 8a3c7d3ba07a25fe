import { REPORTERS_TO_HIDE } from '@pawmanac/core/community/post';
import { idField, mediaKeyField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { DAY_MS, LIMITS } from '@pawmanac/core/limits';
import type { Router } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { sendMedia } from '../../media/sendMedia';
import { commitLoggedChange } from '../log';
import { readRequestedPage } from '../paging';
import { redirectWithNotice, renderPage } from '../render';

const reviewSchema = z.object({
  decision: z.enum(['restore', 'remove', 'suspend']),
  /** The post's `editedAt` on the page that the operator saw. */
  editedAt: z.string().optional(),
});

const OUTCOMES = {
  restore: { action: 'Restored a post', notice: 'reviewed' },
  remove: { action: 'Removed a post', notice: 'removed' },
  suspend: { action: 'Removed a post and suspended its author', notice: 'suspended' },
} as const;

export function addModerationRoutes(router: Router, context: ServerContext): void {
  const { stores } = context.database;
  router
    .get('/admin', async (request, response) => {
      renderPage(response, 'posts', {
        title: 'Moderation queue',
        summary: `A post is listed from its first report, and hidden once ${REPORTERS_TO_HIDE} people have reported it.`,
        emptyMessage: 'No reports are waiting. You get a mail when a post is hidden.',
        ...(await readRequestedPage(request, stores.admin.listReportedPosts)),
      });
    })
    .get('/admin/removed-posts', async (request, response) => {
      renderPage(response, 'posts', {
        title: 'Removed posts',
        summary: `A removed post can be restored for ${LIMITS.deletedRetentionMs / DAY_MS} days. Then it is erased.`,
        emptyMessage: 'Posts that you remove from the queue appear here.',
        ...(await readRequestedPage(request, stores.admin.listRemovedPosts)),
      });
    })
    .post('/admin/posts/:id/review', async (request, response) => {
      const postId = parseInput(idField, request.params.id, 'id');
      const { decision, editedAt } = parseInput(reviewSchema, request.body);
      const now = new Date(context.getTime());
      await commitLoggedChange(context, response, async ({ admin, community }) => {
        const post = await community.lockPost(postId);
        if (!post) throw new AppError('not_found', `post ${postId} not found`);
        if (decision === 'restore' && post.editedAt?.toISOString() !== editedAt)
          throw new AppError(
            'conflict',
            'The author has edited this post. Reload the list and read it again.',
          );
        await admin.closeReports(postId);
        await community.updatePost(postId, { hidden: false, removedAt: decision === 'restore' ? null : now });
        if (decision === 'suspend') await admin.insertSuspension(post.authorId, now);
        return { action: OUTCOMES[decision].action, detail: postId, userId: post.authorId };
      });
      redirectWithNotice(response, '/admin', OUTCOMES[decision].notice);
    })
    .get('/admin/media/:key', async (request, response) => {
      const key = parseInput(mediaKeyField, request.params.key, 'key');
      // Only a post's images are served: an operator cannot read a diary's files.
      const isPostImage =
        (await stores.community.findPostIdByMediaKey(key)) !== undefined ||
        (await stores.admin.isReportedImage(key));
      const file = isPostImage && (await stores.media.findMedia(key));
      if (!file) throw new AppError('not_found', 'key: not an image of a post');
      await sendMedia(context.blobs, file, request, response);
    });
}
