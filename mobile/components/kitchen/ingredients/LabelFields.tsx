import {
  MACRO_FIELDS,
  MICRONUTRIENT_UNITS,
  MICRONUTRIENTS,
  type Micronutrient,
} from '@pawmanac/core/kitchen/nutrients';
import type { ParseKeys } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import type { IngredientFormValues } from '@/lib/kitchen/ingredientForm';
import { FieldPair } from '../../sheets/Field';
import { NumberField } from '../../sheets/TextField';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Section } from '../../ui/Section';

/** For figures that labels give in another unit or form than the food tables do. */
const HINT_KEYS: Partial<Record<Micronutrient, ParseKeys>> = {
  vitamin_a_rae: 'kitchen.nutrition.hints.vitamin_a_rae',
  retinol: 'kitchen.nutrition.hints.retinol',
  vitamin_e: 'kitchen.nutrition.hints.vitamin_e',
};

export function LabelFields({ control }: { control: Control<IngredientFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(false);
  // A restored draft can hold an error in a collapsed field.
  if (errors.nutrients && !isExpanded) setIsExpanded(true);

  return (
    <Section title={t('kitchen.ingredients.label')}>
      <Column gap={SPACING.md}>
        <NumberField
          control={control}
          name="basisG"
          label={t('kitchen.ingredients.basis')}
          unit="g"
          hint={t('kitchen.ingredients.labelHint')}
        />
        <FieldPair>
          {MACRO_FIELDS.map((field) => (
            <NumberField
              key={field}
              control={control}
              name={field}
              label={t(`kitchen.nutrition.macros.${field}`)}
              unit={field === 'kcalPer100g' ? 'kcal' : 'g'}
            />
          ))}
        </FieldPair>
        {isExpanded ? (
          <FieldPair>
            {MICRONUTRIENTS.map((nutrient) => {
              const hintKey = HINT_KEYS[nutrient];
              return (
                <NumberField
                  key={nutrient}
                  control={control}
                  name={`nutrients.${nutrient}`}
                  label={t(`kitchen.nutrition.nutrients.${nutrient}`)}
                  unit={t(`kitchen.nutrition.units.${MICRONUTRIENT_UNITS[nutrient]}`)}
                  hint={hintKey && t(hintKey)}
                />
              );
            })}
          </FieldPair>
        ) : (
          <Button
            variant="secondary"
            icon="chevron-down"
            label={t('kitchen.ingredients.showMicronutrients')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </Section>
  );
}
