import type { Feature } from '@/lib/features';

export const ownershipFeature: Feature = {};
