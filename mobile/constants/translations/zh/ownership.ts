import type { ownership as english } from '../en/ownership';

export const ownership: typeof english = {};
