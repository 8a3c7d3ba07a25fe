import type { ListType } from '@pawmanac/core/spreadsheets/columns';
import type { Tone } from '@/constants/themes';
import type { SubjectIconName } from '../icons';

export const LIST_APPEARANCES: Record<ListType, { icon: SubjectIconName; tone: Tone }> = {
  expense: { icon: 'wallet', tone: 'care' },
  measurement: { icon: 'scale-bathroom', tone: 'measure' },
  record: { icon: 'notebook-edit', tone: 'brand' },
};
