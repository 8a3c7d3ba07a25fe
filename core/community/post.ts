import { createMediaKey } from '../media/keys';

export const POST_KINDS = ['post', 'question', 'answer'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const POST_FILTERS = ['all', 'unanswered', 'mine'] as const;
export type PostFilter = (typeof POST_FILTERS)[number];

/** The number of different reporters that hides a post until an operator reviews it. */
export const REPORTERS_TO_HIDE = 3;

/** What an author can edit. */
export interface PostContent {
  text: string;
  mediaKeys: string[];
}

/** A post as one user sees it. Answers that this user cannot see are not counted. */
export interface Post extends PostContent {
  id: string;
  authorId: string;
  /** Empty if the author has not chosen a display name. */
  authorName: string;
  kind: PostKind;
  parentId: string | null;
  /** Under review. Only the author receives a hidden post. */
  hidden: boolean;
  createdAt: string;
  /** Null if the post was never edited. */
  editedAt: string | null;
  likeCount: number;
  isLiked: boolean;
  answerCount: number;
  acceptedAnswerId: string | null;
  /** The answers that the question's author has not opened; empty for every other user. */
  newAnswerIds: string[];
}

export interface PostPage {
  items: Post[];
  /** The `after` parameter of the next page. */
  next: string | null;
}

export interface CommunityStatus {
  hasAcceptedGuidelines: boolean;
  isSuspended: boolean;
  newAnswerCount: number;
}

export interface BlockedUser {
  userId: string;
  displayName: string;
}

const POST_MEDIA_MARKER = 'post-';

export function createPostMediaKey(authorId: string, uniqueId: string): string {
  return createMediaKey(authorId, POST_MEDIA_MARKER + uniqueId, 'photo');
}

export function isPostMediaKey(key: string): boolean {
  return key.includes(POST_MEDIA_MARKER);
}
