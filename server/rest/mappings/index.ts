import type { RestMappings } from '../mapping';
import { diaryMappings } from './diary';

export const REST_MAPPINGS: RestMappings = {
  ...diaryMappings,
};
