import type { Post } from '@pawmanac/core/community/post';
import { cleanText } from '@pawmanac/core/text/clean';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

const EXCERPT_LENGTH = 400;
const EXCERPT_LINE_COUNT = 8;

export function PostText({ post: { id, kind, text } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const excerpt = cleanText(text.slice(0, EXCERPT_LENGTH)).split('\n', EXCERPT_LINE_COUNT).join('\n');
  const isTruncated = !isExpanded && excerpt !== text;
  return (
    <>
      <Typography variant={kind === 'question' ? 'strong' : 'body'} selectable>
        {isTruncated ? `${excerpt.trimEnd()}…` : text}
      </Typography>
      {isTruncated && (
        <Button
          variant="plain"
          label={t('community.readMore')}
          onPress={() => setIsExpanded(true)}
          isCompact
        />
      )}
    </>
  );
}
