import { accountFeature } from '@/components/account/feature';
import { mediaFeature } from '@/components/media/feature';
import { petsFeature } from '@/components/pets/feature';
import { recordsFeature } from '@/components/records/feature';
import { syncFeature } from '@/components/sync/feature';
import type { Feature } from '@/lib/features';

export const FEATURES: readonly Feature[] = [
  petsFeature,
  recordsFeature,
  mediaFeature,
  syncFeature,
  accountFeature,
];
