import type { Feature } from '@/lib/features';

export const healthFeature: Feature = {};
