import type { Connection } from '../db/connection';
import { createFeedStore, type FeedStore } from './stores/feedStore';
import { createPostStore, type PostStore } from './stores/postStore';
import { createSafetyStore, type SafetyStore } from './stores/safetyStore';

export type CommunityStore = FeedStore & PostStore & SafetyStore;

export function createCommunityStore(connection: Connection): CommunityStore {
  return { ...createFeedStore(connection), ...createPostStore(connection), ...createSafetyStore(connection) };
}
