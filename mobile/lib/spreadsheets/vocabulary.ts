import type { ColumnField } from '@pawmanac/core/spreadsheets/fields';
import type { Vocabulary } from '@pawmanac/core/spreadsheets/vocabulary';
import { en } from '@/constants/translations/en';
import { getLanguage, i18n } from '../i18n';
import { toVocabulary } from './toVocabulary';

/** In the app's current language. */
export function getVocabulary(): Vocabulary {
  return toVocabulary(i18n.getResourceBundle(getLanguage(), 'translation'));
}

export function getColumnName(field: ColumnField): string {
  return getVocabulary().columnNames[field];
}

/** In every language, because a file need not be in the current one. */
export async function loadVocabularies(): Promise<Vocabulary[]> {
  const { zh } = await import('@/constants/translations/zh');
  return [en, zh].map(toVocabulary);
}
