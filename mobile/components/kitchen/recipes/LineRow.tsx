import type { DietSpecies } from '@pawmanac/core/kitchen/options';
import type { Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, ROW_GAP, SPACING } from '@/constants/tokens';
import { useGramsInput } from '@/hooks/kitchen/useGramsInput';
import type { LineActions } from '@/hooks/kitchen/useLineEditor';
import { useOverlays } from '@/hooks/useOverlays';
import { createStyles } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import { formatLineCost } from '@/lib/kitchen/display';
import { isSavedIngredient, type IngredientChoice } from '@/lib/kitchen/foodChoices';
import { describeHarm, getFlagTone } from '@/lib/kitchen/tabooDisplay';
import { Input } from '../../ui/Input';
import { Row } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

const GRAMS_INPUT_WIDTH = 108;
/** The input widens with large text only so far, which leaves room for the name. */
const MAX_WIDTH_SCALE = 1.4;

interface LineRowProps {
  index: number;
  ingredient: IngredientChoice;
  grams: number;
  /** Hundredths; null if the price is missing. */
  cost: number | null;
  currency: string;
  taboo: Taboo | undefined;
  species: DietSpecies | undefined;
  actions: LineActions;
}

export const LineRow = memo(function LineRow({
  index,
  ingredient,
  grams,
  cost,
  currency,
  taboo,
  species,
  actions,
}: LineRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSheet } = useOverlays();
  const { error, ...inputProps } = useGramsInput(grams, (nextGrams) =>
    actions.setLineGrams(index, nextGrams),
  );
  const { fontScale } = useWindowDimensions();
  const { name } = ingredient;
  const costText = formatLineCost(cost, currency);
  return (
    <View style={styles.line}>
      <Row gap={0} style={styles.controls}>
        <Touchable
          label={joinDetails([name, costText, taboo && describeHarm(taboo, species)])}
          disabled={!isSavedIngredient(ingredient)}
          onPress={() => openSheet('ingredient', { ingredient })}
          style={styles.ingredient}
        >
          <Typography variant="strong" numberOfLines={3}>
            {name}
          </Typography>
          <Typography variant="caption" color="muted" tone={cost === null ? 'warning' : undefined}>
            {costText}
          </Typography>
          {taboo && (
            <Typography variant="label" tone={getFlagTone(taboo)}>
              {describeHarm(taboo, species)}
            </Typography>
          )}
        </Touchable>
        <View style={{ width: GRAMS_INPUT_WIDTH * Math.min(fontScale, MAX_WIDTH_SCALE) }}>
          <Input
            {...inputProps}
            label={t('kitchen.recipes.amountOf', { name })}
            inputMode="decimal"
            unit="g"
            selectTextOnFocus
            hasError={Boolean(error)}
          />
        </View>
        <RoundButton
          variant="plain"
          icon="close"
          label={t('kitchen.recipes.removeLine', { name })}
          onPress={() => actions.removeLine(index, name)}
        />
      </Row>
      {error ? (
        <Typography role="alert" variant="caption" color="error" style={styles.error}>
          {error}
        </Typography>
      ) : null}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  line: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  controls: { marginRight: -ROW_GAP },
  ingredient: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingRight: SPACING.sm },
  error: { textAlign: 'right' },
}));
