import type { RestMappings } from '../mapping';
import { careMappings } from './care';
import { diaryMappings } from './diary';
import { expenseMappings } from './expenses';
import { kitchenMappings } from './kitchen';

export const REST_MAPPINGS: RestMappings = {
  ...diaryMappings,
  ...careMappings,
  ...expenseMappings,
  ...kitchenMappings,
};
