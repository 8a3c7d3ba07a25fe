import type { ListType } from '@pawmanac/core/spreadsheets/model';
import type { Tone } from '@/constants/themes';
import { CARE_APPEARANCE } from '../care/display';
import type { SubjectIconName } from '../icons';

export const LIST_APPEARANCES: Record<ListType, { icon: SubjectIconName; tone: Tone }> = {
  ...CARE_APPEARANCE,
  pet: { icon: 'paw', tone: 'brand' },
  expense: { icon: 'wallet', tone: 'care' },
  measurement: { icon: 'scale-bathroom', tone: 'measure' },
  record: { icon: 'notebook-edit', tone: 'brand' },
  completion: { icon: 'check-circle', tone: 'medicine' },
  ingredient: { icon: 'food-drumstick', tone: 'food' },
  recipe: { icon: 'chef-hat', tone: 'food' },
  batch: { icon: 'pot-steam', tone: 'food' },
};
