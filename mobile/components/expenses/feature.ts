import type { Feature } from '@/lib/features';

export const expensesFeature: Feature = {};
