import type { care as english } from '../en/care';

export const care: typeof english = {};
