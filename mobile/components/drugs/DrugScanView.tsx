import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { StackPage } from '../ui/Page';
import { Segments } from '../ui/Segments';
import { CodeLookupView } from './CodeLookupView';
import { NameSearchView } from './NameSearchView';

const MODES = ['code', 'name'] as const;

export function DrugScanView(): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('code');
  return (
    <StackPage title={t('drugs.title')}>
      <View style={styles.modes}>
        <Segments
          label={t('drugs.title')}
          options={MODES.map((value) => ({ value, label: t(`drugs.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
          isTabList
        />
      </View>
      {mode === 'code' ? <CodeLookupView onSearchByName={() => setMode('name')} /> : <NameSearchView />}
    </StackPage>
  );
}

const styles = StyleSheet.create({ modes: { padding: SPACING.md, paddingBottom: ROW_GAP } });
