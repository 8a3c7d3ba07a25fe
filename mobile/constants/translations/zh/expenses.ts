import type { expenses as english } from '../en/expenses';

export const expenses: typeof english = {};
