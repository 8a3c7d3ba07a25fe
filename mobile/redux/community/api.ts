import { createSerialExecutor } from '@pawmanac/core/async';
import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import type { BlockedUser, CommunityStatus, Post, PostPage } from '@pawmanac/core/community/post';
import type { NewPost, PostEdit, PostListQuery } from '@pawmanac/core/community/schemas';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './baseQuery';

export type PostSelection = Partial<Omit<PostListQuery, 'after'>>;

export const COMMUNITY_TAGS = ['posts', 'status', 'blocks', 'coupons'] as const;

/** Keeps a quick like and unlike in order. */
const runSerially = createSerialExecutor();

/** The queries are declared first, so that the mutations can update their cached results. */
const queryApi = createApi({
  reducerPath: 'community',
  baseQuery: sendRequest,
  tagTypes: COMMUNITY_TAGS,
  refetchOnMountOrArgChange: true,
  // By default, one slow request would hold up every refresh.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    listPosts: build.infiniteQuery<PostPage, PostSelection, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
      query: ({ queryArg, pageParam }) => ({ url: '/posts', params: { ...queryArg, after: pageParam } }),
      providesTags: ['posts'],
    }),
    getPost: build.query<Post, string>({
      query: (id) => ({ url: `/posts/${encodeURIComponent(id)}` }),
      providesTags: ['posts'],
    }),
    getStatus: build.query<CommunityStatus, undefined>({
      query: () => ({ url: '/community/status' }),
      providesTags: ['status'],
    }),
    listBlocks: build.query<{ items: BlockedUser[] }, undefined>({
      query: () => ({ url: '/blocks' }),
      providesTags: ['blocks'],
    }),
    listCoupons: build.query<{ items: CatalogItem<'coupons'>[] }, { today: string }>({
      query: (params) => ({ url: '/coupons', params }),
      providesTags: ['coupons'],
    }),
  }),
});

type CacheState = Parameters<typeof queryApi.util.selectCachedArgsForQuery>[0];
type CacheUpdate = ThunkAction<void, CacheState, unknown, UnknownAction>;

function updateCachedPages(updatePage: (page: PostPage) => void): CacheUpdate {
  return (dispatch, getState) => {
    for (const selection of queryApi.util.selectCachedArgsForQuery(getState(), 'listPosts'))
      dispatch(
        queryApi.util.updateQueryData('listPosts', selection, ({ pages }) => pages.forEach(updatePage)),
      );
  };
}

function setCachedLike(id: string, isLiked: boolean): CacheUpdate {
  function updatePost(post: Post): void {
    if (post.id !== id || post.isLiked === isLiked) return;
    post.isLiked = isLiked;
    post.likeCount += isLiked ? 1 : -1;
  }
  return (dispatch) => {
    dispatch(updateCachedPages(({ items }) => items.forEach(updatePost)));
    dispatch(queryApi.util.updateQueryData('getPost', id, updatePost));
  };
}

/** Takes posts out of the lists when `request` succeeds, without waiting for every page to be fetched again. */
function removeCachedPosts(request: Promise<unknown>, isRemoved: (post: Post) => boolean): CacheUpdate {
  const removePosts = updateCachedPages((page) => {
    page.items = page.items.filter((post) => !isRemoved(post));
  });
  // The mutation's caller reports a failure.
  return (dispatch) =>
    request.then(
      () => dispatch(removePosts),
      () => undefined,
    );
}

export const communityApi = queryApi.injectEndpoints({
  endpoints: (build) => ({
    publishPost: build.mutation<Post, NewPost>({
      query: (data) => ({ method: 'post', url: '/posts', data }),
      invalidatesTags: ['posts'],
    }),
    editPost: build.mutation<Post, PostEdit & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'patch', url: `/posts/${id}`, data }),
      invalidatesTags: ['posts'],
    }),
    deletePost: build.mutation<unknown, string>({
      query: (id) => ({ method: 'delete', url: `/posts/${id}` }),
      onQueryStarted: (id, { dispatch, queryFulfilled }) =>
        dispatch(removeCachedPosts(queryFulfilled, (post) => post.id === id)),
      invalidatesTags: ['posts', 'status'],
    }),
    restorePost: build.mutation<unknown, string>({
      query: (id) => ({ method: 'post', url: `/posts/${id}/restore` }),
      invalidatesTags: ['posts', 'status'],
    }),
    setLike: build.mutation<unknown, { id: string; isLiked: boolean }>({
      queryFn: ({ id, isLiked }, _api, _options, baseQuery) =>
        runSerially(async () => baseQuery({ method: isLiked ? 'put' : 'delete', url: `/posts/${id}/like` })),
      async onQueryStarted({ id, isLiked }, { dispatch, queryFulfilled }) {
        dispatch(setCachedLike(id, isLiked));
        await queryFulfilled.catch(() => dispatch(setCachedLike(id, !isLiked)));
      },
    }),
    acceptAnswer: build.mutation<unknown, { questionId: string; answerId: string | null }>({
      query: ({ questionId, ...data }) => ({
        method: 'put',
        url: `/posts/${questionId}/accepted-answer`,
        data,
      }),
      invalidatesTags: ['posts'],
    }),
    markAnswersSeen: build.mutation<unknown, { questionId: string; answerIds: string[] }>({
      query: ({ questionId, ...data }) => ({
        method: 'post',
        url: `/posts/${questionId}/seen-answers`,
        data,
      }),
      invalidatesTags: (_result, error) => (error ? [] : ['posts', 'status']),
    }),
    reportPost: build.mutation<unknown, { id: string; reason: string }>({
      query: ({ id, ...data }) => ({ method: 'post', url: `/posts/${id}/report`, data }),
      onQueryStarted: ({ id }, { dispatch, queryFulfilled }) =>
        dispatch(removeCachedPosts(queryFulfilled, (post) => post.id === id)),
      invalidatesTags: ['posts', 'status'],
    }),
    blockUser: build.mutation<unknown, string>({
      query: (userId) => ({ method: 'post', url: '/blocks', data: { userId } }),
      onQueryStarted: (userId, { dispatch, queryFulfilled }) =>
        dispatch(removeCachedPosts(queryFulfilled, (post) => post.authorId === userId)),
      invalidatesTags: ['posts', 'status', 'blocks'],
    }),
    unblockUser: build.mutation<unknown, string>({
      query: (userId) => ({ method: 'delete', url: `/blocks/${userId}` }),
      invalidatesTags: ['posts', 'status', 'blocks'],
    }),
    acceptGuidelines: build.mutation<unknown, undefined>({
      query: () => ({ method: 'put', url: '/community/guidelines' }),
      invalidatesTags: ['status'],
    }),
  }),
});
