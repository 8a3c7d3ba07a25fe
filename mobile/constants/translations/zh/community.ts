import type { community as english } from '../en/community';

export const community: typeof english = {};
