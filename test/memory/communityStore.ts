import type { CommunityStore } from '@pawmanac/server/community/store';
import type { Tables } from './tables';

function matchesTerms({ indexTerms }, prefixes: readonly string[]) {
  return prefixes.every((prefix) => indexTerms.some((term) => term.startsWith(prefix)));
}

export function createCommunityStore(tables: Tables): CommunityStore {
  let lastSequence = 0;
  const hasPair = (name: string, leftId: string, rightId: string) =>
    tables.getTable(name).has(`${leftId}/${rightId}`);
  const getDisplayName = (userId: string) => tables.getTable('users').get(userId).displayName;
  const listAnswers = (questionId: string) =>
    tables.listRows('posts').filter(({ parentId }) => parentId === questionId);

  function setPair(name: string, leftId: string, rightId: string, isPresent: boolean) {
    if (isPresent) tables.insertRow(name, `${leftId}/${rightId}`, { leftId, rightId });
    else tables.getTable(name).delete(`${leftId}/${rightId}`);
  }

  /** Leaves out deleted accounts, as the foreign keys do in PostgreSQL. */
  function listPairedUserIds(name: string, leftId: string) {
    return tables
      .listRows(name)
      .filter((pair) => pair.leftId === leftId && tables.getTable('users').has(pair.rightId))
      .map(({ rightId }) => rightId);
  }

  function isVisible({ id, authorId, hidden, deletedAt }, viewerId: string) {
    if (deletedAt || !tables.getTable('users').has(authorId)) return false;
    const isBlocked = hasPair('blocks', viewerId, authorId) || hasPair('blocks', authorId, viewerId);
    return authorId === viewerId || !(hidden || isBlocked || hasPair('reports', id, viewerId));
  }

  function toPost(
    { id, authorId, kind, parentId, text, mediaKeys, hidden, createdAt, editedAt },
    viewerId: string,
  ) {
    const answers = listAnswers(id).filter((answer) => isVisible(answer, viewerId));
    const newAnswers = answers.filter(
      (answer) => authorId === viewerId && answer.authorId !== viewerId && !answer.isSeenByAsker,
    );
    return {
      id,
      authorId,
      authorName: getDisplayName(authorId),
      kind,
      parentId,
      text,
      mediaKeys,
      hidden,
      createdAt: createdAt.toISOString(),
      editedAt: editedAt?.toISOString() ?? null,
      likeCount: listPairedUserIds('likes', id).length,
      isLiked: hasPair('likes', id, viewerId),
      answerCount: answers.length,
      acceptedAnswerId: answers.find(({ isAccepted }) => isAccepted)?.id ?? null,
      newAnswerIds: newAnswers.map((answer) => answer.id),
    };
  }

  const listVisibleRows = (viewerId: string) =>
    tables.listRows('posts').filter((row) => isVisible(row, viewerId));

  return {
    async listPosts(
      viewerId,
      { isUnanswered, queryTerms = [], excludedTerms, afterSequence, isOldestFirst, limit, ...fields },
    ) {
      const direction = isOldestFirst ? 1 : -1;
      return listVisibleRows(viewerId)
        .filter((row) => Object.entries(fields).every(([name, value]) => !value || row[name] === value))
        .filter(
          (row) => matchesTerms(row, queryTerms) && !(excludedTerms && matchesTerms(row, excludedTerms)),
        )
        .filter((row) => !afterSequence || (row.sequence - afterSequence) * direction > 0)
        .map((row) => ({ sequence: row.sequence, post: toPost(row, viewerId) }))
        .filter(({ post }) => !isUnanswered || post.answerCount === 0)
        .sort((left, right) => (left.sequence - right.sequence) * direction)
        .slice(0, limit);
    },
    countNewAnswers: async (askerId) =>
      listVisibleRows(askerId).flatMap((row) => toPost(row, askerId).newAnswerIds).length,
    insertPost: async (post) =>
      void tables.insertRow('posts', post.id, { ...post, sequence: ++lastSequence, hidden: false }),
    replacePostContent: async (id, content) => void tables.updateRow('posts', id, content),
    lockPost: async (id) => tables.getTable('posts').get(id),
    updatePost: async (id, changes) => void tables.updateRow('posts', id, changes),
    async purgePosts(cutoff) {
      const expired = tables.listRows('posts').filter(({ deletedAt }) => deletedAt && deletedAt < cutoff);
      for (const { id } of expired.flatMap((post) => [post, ...listAnswers(post.id)]))
        tables.getTable('posts').delete(id);
    },
    findPostIdByMediaKey: async (key) =>
      tables.listRows('posts').find(({ mediaKeys }) => mediaKeys.includes(key))?.id,
    setLike: async (postId, userId, isLiked) => setPair('likes', postId, userId, isLiked),
    async setAcceptedAnswer(questionId, answerId) {
      for (const { id } of listAnswers(questionId))
        tables.updateRow('posts', id, { isAccepted: id === answerId });
    },
    async markAnswersSeen(questionId, answerIds) {
      for (const { id } of listAnswers(questionId))
        if (answerIds.includes(id)) tables.updateRow('posts', id, { isSeenByAsker: true });
    },
    insertReport: async ({ postId, reporterId }) => setPair('reports', postId, reporterId, true),
    countOpenReports: async (postId) => listPairedUserIds('reports', postId).length,
    setBlock: async (blockerId, blockedId, isBlocked) => setPair('blocks', blockerId, blockedId, isBlocked),
    listBlockedUsers: async (blockerId) =>
      listPairedUserIds('blocks', blockerId).map((userId) => ({
        userId,
        displayName: getDisplayName(userId),
      })),
    insertGuidelineAcceptance: async (userId, createdAt) =>
      void tables.insertRow('guidelineAcceptances', userId, { createdAt }),
    hasAcceptedGuidelines: async (userId) => tables.getTable('guidelineAcceptances').has(userId),
    // Only the back office reads or closes reports and suspends accounts, and it has no in-memory store.
    keepReportedContent: async () => undefined,
    deleteClosedReports: async () => undefined,
    isSuspended: async () => false,
  };
}
