import type { Feature } from '@/lib/features';

export const spreadsheetsFeature: Feature = {};
