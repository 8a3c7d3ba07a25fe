import { accountFeature } from '@/components/account/feature';
import { careFeature } from '@/components/care/feature';
import { communityFeature } from '@/components/community/feature';
import { drugsFeature } from '@/components/drugs/feature';
import { expensesFeature } from '@/components/expenses/feature';
import { healthFeature } from '@/components/health/feature';
import { kitchenFeature } from '@/components/kitchen/feature';
import { mediaFeature } from '@/components/media/feature';
import { ownershipFeature } from '@/components/ownership/feature';
import { petsFeature } from '@/components/pets/feature';
import { recordsFeature } from '@/components/records/feature';
import { shellFeature } from '@/components/shell/feature';
import { spreadsheetsFeature } from '@/components/spreadsheets/feature';
import { syncFeature } from '@/components/sync/feature';
import type { Feature } from '@/lib/features';

export const FEATURES: readonly Feature[] = [
  shellFeature,
  petsFeature,
  recordsFeature,
  mediaFeature,
  syncFeature,
  accountFeature,
  careFeature,
  healthFeature,
  drugsFeature,
  expensesFeature,
  spreadsheetsFeature,
  kitchenFeature,
  communityFeature,
  ownershipFeature,
];
