import type { Feature } from '@/lib/features';

export const communityFeature: Feature = {};
