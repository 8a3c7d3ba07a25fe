import type { Post, PostPage } from '@pawmanac/core/community/post';
import type { PostListQuery } from '@pawmanac/core/community/schemas';
import { AppError } from '@pawmanac/core/errors';
import type { Stores } from '../db/stores';
import { listQueryTerms } from './searchTerms';
import type { PostCriteria } from './stores/feedStore';

const PAGE_SIZE = 20;

/** An answer is visible only together with its question. */
export async function findVisiblePost(
  stores: Stores,
  viewerId: string,
  id: string,
): Promise<Post | undefined> {
  const [row] = await stores.community.listPosts(viewerId, { id, limit: 1 });
  if (row?.post.parentId && !(await findVisiblePost(stores, viewerId, row.post.parentId))) return undefined;
  return row?.post;
}

export async function getVisiblePost(stores: Stores, viewerId: string, id: string): Promise<Post> {
  const post = await findVisiblePost(stores, viewerId, id);
  if (!post) throw new AppError('not_found', `post ${id} not found`);
  return post;
}

async function readPage(
  stores: Stores,
  viewerId: string,
  after: string,
  criteria: Omit<PostCriteria, 'limit'>,
): Promise<PostPage> {
  const rows = await stores.community.listPosts(viewerId, {
    ...criteria,
    afterSequence: after ? Number(after) : undefined,
    limit: PAGE_SIZE + 1,
  });
  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    items: pageRows.map(({ post }) => post),
    next: rows.length > PAGE_SIZE ? String(pageRows.at(-1)?.sequence) : null,
  };
}

/** The accepted answer comes first, then the others from the oldest. */
async function readAnswerPage(
  stores: Stores,
  viewerId: string,
  questionId: string,
  after: string,
): Promise<PostPage> {
  const { acceptedAnswerId } = await getVisiblePost(stores, viewerId, questionId);
  const page = await readPage(stores, viewerId, after, { parentId: questionId, isOldestFirst: true });
  const otherAnswers = page.items.filter(({ id }) => id !== acceptedAnswerId);
  const accepted = acceptedAnswerId && !after && (await findVisiblePost(stores, viewerId, acceptedAnswerId));
  return { ...page, items: accepted ? [accepted, ...otherAnswers] : otherAnswers };
}

export async function readPostPage(
  stores: Stores,
  viewerId: string,
  { kind, parentId, filter, q, after }: PostListQuery,
): Promise<PostPage> {
  if (parentId) return readAnswerPage(stores, viewerId, parentId, after);
  const queryTerms = q ? listQueryTerms(q) : undefined;
  if (queryTerms?.length === 0) return { items: [], next: null };
  return readPage(stores, viewerId, after, {
    kind: queryTerms ? 'question' : kind,
    authorId: filter === 'mine' ? viewerId : undefined,
    isUnanswered: filter === 'unanswered',
    queryTerms,
  });
}
