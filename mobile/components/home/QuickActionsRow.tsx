import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { Section } from '../ui/Section';
import { Slot } from '../ui/Slot';

export function QuickActionsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('home.quickActions')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        <Slot name="quickActions" props={{}} />
      </ScrollView>
    </Section>
  );
}

// The negative margins make room for the tiles' shadows and let the row scroll to the screen's edges.
const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
