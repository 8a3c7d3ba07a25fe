import type { Projection } from '../sync/projection';

export const expenseProjections: Projection[] = [];
