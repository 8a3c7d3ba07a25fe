import type { Post } from '@pawmanac/core/community/post';
import { useEffect, useState } from 'react';
import { communityApi } from '@/redux/community/api';

/** Marks the question's new answers as seen, and keeps returning their ids until the screen closes. */
export function useNewAnswerIds({ id: questionId, newAnswerIds }: Post): readonly string[] {
  const [markAnswersSeen] = communityApi.useMarkAnswersSeenMutation();
  const [seenIds, setSeenIds] = useState<readonly string[]>([]);

  useEffect(() => {
    if (newAnswerIds.length === 0) return;
    void markAnswersSeen({ questionId, answerIds: newAnswerIds }).then(() =>
      setSeenIds((ids) => [...ids, ...newAnswerIds]),
    );
  }, [markAnswersSeen, questionId, newAnswerIds]);

  return [...seenIds, ...newAnswerIds];
}
