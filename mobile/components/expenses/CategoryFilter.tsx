import { listUnique } from '@pawmanac/core/collections';
import { BUILT_IN_CATEGORIES } from '@pawmanac/core/expenses/categories';
import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import { SubjectIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CategoryTileProps {
  /** Undefined for the tile that selects every category. */
  category: string | undefined;
  isSelected: boolean;
  onSelect: (category: string | undefined) => void;
}

const ALL_APPEARANCE = { icon: 'view-grid', tone: 'brand' } as const;

const CategoryTile = memo(function CategoryTile({
  category,
  isSelected,
  onSelect,
}: CategoryTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = category ? getCategoryAppearance(category) : ALL_APPEARANCE;
  const label = category ? getCategoryName(t, category) : t('labels.all');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => onSelect(category)}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <SubjectIcon name={icon} size={22} color="onBrand" tone={isSelected ? undefined : tone} />
      <Typography variant="label" color={isSelected ? 'onBrand' : 'text'} numberOfLines={1}>
        {label}
      </Typography>
    </Touchable>
  );
});

interface CategoryFilterProps {
  entries: readonly LedgerEntry[];
  selected: string | undefined;
  onSelect: (category: string | undefined) => void;
}

/** A tile for each category that occurs in `entries`. */
export function CategoryFilter({ entries, selected, onSelect }: CategoryFilterProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const usedCategories = useMemo(() => new Set(entries.map(({ category }) => category)), [entries]);
  const categories = listUnique([
    ...BUILT_IN_CATEGORIES,
    ...usedCategories,
    ...(selected ? [selected] : []),
  ]).filter((category) => usedCategories.has(category) || category === selected);
  if (categories.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('expenses.fields.category')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {[undefined, ...categories].map((category) => (
        <CategoryTile
          key={category ?? ''}
          category={category}
          isSelected={category === selected}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  scroller: { marginHorizontal: -SPACING.md },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  tile: {
    minWidth: 68,
    maxWidth: 140,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.brand },
}));
