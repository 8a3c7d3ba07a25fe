import type { Post, PostPage } from '@pawmanac/core/community/post';
import type { PostListQuery } from '@pawmanac/core/community/schemas';
import { AppError } from '@pawmanac/core/errors';
import type { Stores } from '../db/stores';
import { listQueryTerms, listWordStartTerms } from './searchTerms';
import type { PostCriteria } from './stores/feedStore';

const PAGE_SIZE = 20;
const RANK_SEPARATOR = '_';

type RankCriteria = Omit<PostCriteria, 'afterSequence' | 'limit'>;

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

/** Lists the posts of each of `ranks` in turn. A cursor is a sequence, followed by its rank unless that is 0. */
async function readPage(
  stores: Stores,
  viewerId: string,
  after: string,
  ranks: readonly RankCriteria[],
): Promise<PostPage> {
  const [afterSequence, firstRank = 0] = after.split(RANK_SEPARATOR).map(Number);
  const rows: { post: Post; cursor: string }[] = [];
  for (let rank = firstRank; rank < ranks.length && rows.length <= PAGE_SIZE; rank++) {
    const rankRows = await stores.community.listPosts(viewerId, {
      ...ranks[rank],
      afterSequence: rank === firstRank ? afterSequence : undefined,
      limit: PAGE_SIZE + 1 - rows.length,
    });
    const suffix = rank === 0 ? '' : `${RANK_SEPARATOR}${rank}`;
    rows.push(...rankRows.map(({ post, sequence }) => ({ post, cursor: `${sequence}${suffix}` })));
  }
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(({ post }) => post), next: lastRow?.cursor ?? null };
}

/** The questions in which every word of `query` starts a word come first. */
export function listSearchRanks(query: string): RankCriteria[] {
  const queryTerms = listQueryTerms(query);
  const wordStartTerms = listWordStartTerms(query);
  if (queryTerms.length === 0) return [];
  if (wordStartTerms.length === 0) return [{ queryTerms }];
  return [{ queryTerms: [...queryTerms, ...wordStartTerms] }, { queryTerms, excludedTerms: wordStartTerms }];
}

/** The accepted answer comes first, then the others from the oldest. */
async function readAnswerPage(
  stores: Stores,
  viewerId: string,
  questionId: string,
  after: string,
): Promise<PostPage> {
  const { acceptedAnswerId } = await getVisiblePost(stores, viewerId, questionId);
  const page = await readPage(stores, viewerId, after, [{ parentId: questionId, isOldestFirst: true }]);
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
  const criteria: RankCriteria = {
    kind: q ? 'question' : kind,
    authorId: filter === 'mine' ? viewerId : undefined,
    isUnanswered: filter === 'unanswered',
  };
  const ranks = q ? listSearchRanks(q).map((terms) => ({ ...criteria, ...terms })) : [criteria];
  return readPage(stores, viewerId, after, ranks);
}
