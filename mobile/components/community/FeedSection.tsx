import type { Post } from '@pawmanac/core/community/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenComposer } from '@/hooks/community/useOpenComposer';
import { EmptyNotice } from '../ui/EmptyNotice';
import { RoundButton } from '../ui/RoundButton';
import { PostCard } from './PostCard';
import { PostList } from './PostList';

export function FeedSection(): ReactNode {
  const { t } = useTranslation();
  const openComposer = useOpenComposer();
  const list = useRef<FlashListRef<Post>>(null);

  function composePost(): void {
    openComposer({ kind: 'post', onPublished: () => list.current?.scrollToTop({ animated: false }) });
  }

  return (
    <>
      <PostList
        ref={list}
        selection={{ kind: 'post' }}
        renderItem={(post) => <PostCard post={post} />}
        emptyNotice={
          <EmptyNotice
            icon="image-multiple-outline"
            title={t('community.feed.emptyTitle')}
            message={t('community.feed.emptyMessage')}
            action={{ label: t('community.feed.emptyAction'), onPress: composePost }}
          />
        }
      />
      <RoundButton
        variant="floating"
        icon="add"
        label={t('community.composer.post.title')}
        onPress={composePost}
      />
    </>
  );
}
