import type { drugs as english } from '../en/drugs';

export const drugs: typeof english = {};
