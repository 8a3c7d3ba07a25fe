import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SpreadsheetsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  return (
    <Section title={t('spreadsheets.title')}>
      <ListRow
        icon="table-arrow-left"
        tone="measure"
        title={t('spreadsheets.import.title')}
        caption={t('spreadsheets.import.caption')}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="table-arrow-right"
        tone="measure"
        title={t('spreadsheets.export.title')}
        caption={t('spreadsheets.export.caption')}
        onPress={() => openSheet('exportLists', {})}
      />
    </Section>
  );
}
