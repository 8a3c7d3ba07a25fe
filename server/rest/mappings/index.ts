import type { RestMappings } from '../mapping';
import { careMappings } from './care';
import { diaryMappings } from './diary';
import { expenseMappings } from './expenses';
import { kitchenMappings } from './kitchen';
import { petMappings } from './pets';

export const REST_MAPPINGS: RestMappings = {
  ...petMappings,
  ...diaryMappings,
  ...careMappings,
  ...expenseMappings,
  ...kitchenMappings,
};
