import type { Feature } from '@/lib/features';

export const careFeature: Feature = {};
