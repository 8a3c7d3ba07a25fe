import { LIMITS } from '@pawmanac/core/limits';
import type { ListType } from '@pawmanac/core/spreadsheets/model';
import type { ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Banner } from '../ui/Banner';

const NOTE_KEYS: Partial<Record<ListType, 'author' | 'completions'>> = {
  feedLog: 'author',
  completion: 'author',
  medicine: 'completions',
  reminder: 'completions',
};

/** What to know before importing this list, if anything. */
export function ListNote({ plan, listType }: { plan: ImportPlan; listType: ListType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (plan.skippedRows.some(({ problem }) => problem.code === 'freePetLimit'))
    return (
      <Banner
        tone="warning"
        message={t('spreadsheets.notes.freePetLimit', { petCount: LIMITS.freePets })}
        action={{ label: t('spreadsheets.notes.premium'), onPress: () => navigation.navigate('Paywall') }}
      />
    );
  const noteKey = NOTE_KEYS[listType];
  return noteKey && plan.newRows.length > 0 ? <Banner message={t(`spreadsheets.notes.${noteKey}`)} /> : null;
}
