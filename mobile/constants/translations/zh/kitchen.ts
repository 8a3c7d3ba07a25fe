import type { kitchen as english } from '../en/kitchen';

export const kitchen: typeof english = {};
