import type { Feature } from '@/lib/features';

export const drugsFeature: Feature = {};
