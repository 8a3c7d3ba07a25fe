import type { Post } from '@pawmanac/core/community/post';
import { useMemo, type ReactNode } from 'react';
import { communityApi, type PostSelection } from '@/redux/community/api';
import { RemoteList, type RemoteListProps } from './RemoteList';

interface PostListProps extends Pick<RemoteListProps<Post>, 'renderItem' | 'header' | 'emptyNotice' | 'ref'> {
  selection: PostSelection;
}

export function PostList({ selection, ...listProps }: PostListProps): ReactNode {
  const request = communityApi.useListPostsInfiniteQuery(selection);
  const { currentData, hasNextPage, fetchNextPage } = request;
  const posts = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);
  return (
    <RemoteList
      {...listProps}
      items={posts}
      request={request}
      keyExtractor={({ id }) => id}
      onEndReached={
        hasNextPage && !request.isFetching && !request.error ? () => void fetchNextPage() : undefined
      }
    />
  );
}
