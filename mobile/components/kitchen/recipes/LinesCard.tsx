import { KITCHEN_LIMITS, type DietSpecies } from '@pawmanac/core/kitchen/options';
import type { Bill } from '@pawmanac/core/kitchen/prices';
import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import type { LineActions } from '@/hooks/kitchen/useLineEditor';
import { useTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LineRow } from './LineRow';

interface LinesCardProps {
  lines: readonly ResolvedLine[];
  bill: Bill;
  currency: string;
  species: DietSpecies | undefined;
  actions: LineActions;
  onAddLine: () => void;
}

export function LinesCard({ lines, bill, currency, species, actions, onAddLine }: LinesCardProps): ReactNode {
  const { t } = useTranslation();
  const matchTaboos = useTabooMatcher(species);
  return (
    <Card style={styles.card}>
      <View>
        {lines.map(({ ingredientId, ingredient, grams }, index) => (
          <LineRow
            key={`${ingredientId}/${index}`}
            index={index}
            ingredient={ingredient}
            grams={grams}
            cost={bill.lineCosts[index] ?? null}
            currency={currency}
            taboo={matchTaboos?.(ingredient)[0]}
            species={species}
            actions={actions}
          />
        ))}
      </View>
      {lines.length < KITCHEN_LIMITS.recipeLines ? (
        <Button variant="secondary" icon="add" label={t('kitchen.ingredients.add')} onPress={onAddLine} />
      ) : (
        <Banner message={t('kitchen.recipes.lineLimit', { limit: KITCHEN_LIMITS.recipeLines })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs } });
