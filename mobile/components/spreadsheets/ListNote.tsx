import { LIMITS } from '@pawmanac/core/limits';
import type { ListType } from '@pawmanac/core/spreadsheets/model';
import type { ImportPlan } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';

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
      <Column gap={SPACING.sm}>
        <Banner message={t('spreadsheets.notes.freePetLimit', { petCount: LIMITS.freePets })} />
        <Button
          variant="secondary"
          label={t('spreadsheets.notes.premium')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Column>
    );
  const noteKey = NOTE_KEYS[listType];
  return noteKey && plan.newRows.length > 0 ? <Banner message={t(`spreadsheets.notes.${noteKey}`)} /> : null;
}
