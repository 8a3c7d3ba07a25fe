import type { Feature } from '@/lib/features';

export const kitchenFeature: Feature = {};
