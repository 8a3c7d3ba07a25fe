import { LIST_TYPES, type ListType } from '@pawmanac/core/spreadsheets/columns';
import type { TFunction } from 'i18next';
import type { Tone } from '@/constants/themes';
import { CARE_APPEARANCE } from '../care/display';
import type { SubjectIconName } from '../icons';

export const EXPORT_LIST_TYPES = [
  ...LIST_TYPES,
  'feedLog',
  'completion',
  'reminder',
  'item',
  'ingredient',
] as const;
export type ExportListType = (typeof EXPORT_LIST_TYPES)[number];

export const LIST_APPEARANCES: Record<ExportListType, { icon: SubjectIconName; tone: Tone }> = {
  expense: { icon: 'wallet', tone: 'care' },
  measurement: { icon: 'scale-bathroom', tone: 'measure' },
  record: { icon: 'notebook-edit', tone: 'brand' },
  feedLog: CARE_APPEARANCE.feedLog,
  completion: CARE_APPEARANCE.medicine,
  reminder: CARE_APPEARANCE.reminder,
  item: CARE_APPEARANCE.item,
  ingredient: { icon: 'food-drumstick', tone: 'food' },
};

function isImportable(listType: ExportListType): listType is ListType {
  return LIST_TYPES.some((importableType) => importableType === listType);
}

export function getListName(t: TFunction, listType: ExportListType): string {
  return isImportable(listType) ? t(`spreadsheets.lists.${listType}`) : t(`exportTables.lists.${listType}`);
}
