import { ACTIVITIES, LIFE_STAGES } from '@pawmanac/core/kitchen/feeding';
import { SPECIES } from '@pawmanac/core/pets/options';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import type { FeedCalculator } from '@/hooks/kitchen/useFeedCalculator';
import type { FoodEnergy } from '@/hooks/kitchen/useFoodEnergy';
import { useUnits } from '@/hooks/useUnits';
import { ENERGY_BASES } from '@/lib/kitchen/calculatorForm';
import { Field, FieldPair } from '../../sheets/Field';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Chip, ChipFilter, ChipGroup, type SelectorProps } from '../../ui/Chip';
import { Input } from '../../ui/Input';
import { Column } from '../../ui/Layout';
import { Segments } from '../../ui/Segments';
import { PartialEnergyBanner } from '../Notices';

function SegmentInput<Value>(props: SelectorProps<Value>): ReactNode {
  return (
    <Field label={props.label}>
      <Segments {...props} />
    </Field>
  );
}

function PetFields({
  calculator: { inputs, changeInputs, weightError },
}: {
  calculator: FeedCalculator;
}): ReactNode {
  const { t } = useTranslation();
  const { weightUnit } = useUnits();
  return (
    <>
      <FieldPair>
        <SegmentInput
          label={t('pets.fields.species')}
          options={SPECIES.map((value) => ({ value, label: t(`pets.species.${value}`) }))}
          value={inputs.species}
          onChange={(species) => changeInputs({ species })}
        />
        <Field label={t('kitchen.calculator.weight')} error={weightError}>
          <Input
            label={t('kitchen.calculator.weight')}
            inputMode="decimal"
            unit={weightUnit}
            value={inputs.weightText}
            onChangeText={(weightText) => changeInputs({ weightText })}
            hasError={Boolean(weightError)}
          />
        </Field>
      </FieldPair>
      <Field label={t('kitchen.calculator.lifeStage')}>
        <ChipGroup role="radiogroup" label={t('kitchen.calculator.lifeStage')}>
          {LIFE_STAGES.map((lifeStage) => (
            <Chip
              key={lifeStage}
              role="radio"
              label={t(`kitchen.calculator.lifeStages.${lifeStage}`)}
              isSelected={lifeStage === inputs.lifeStage}
              onPress={() => changeInputs({ lifeStage })}
            />
          ))}
        </ChipGroup>
      </Field>
      {inputs.lifeStage !== 'growth' && (
        <SegmentInput
          label={t('kitchen.calculator.activity')}
          options={ACTIVITIES.map((value) => ({ value, label: t(`kitchen.calculator.activities.${value}`) }))}
          value={inputs.activity}
          onChange={(activity) => changeInputs({ activity })}
        />
      )}
    </>
  );
}

function RecipeChoice({ energy: { recipes, recipe, changeInputs } }: { energy: FoodEnergy }): ReactNode {
  const { t } = useTranslation();
  if (!recipe) return <Banner message={t('kitchen.calculator.noRecipes')} />;
  return (
    <>
      <ChipFilter
        label={t('kitchen.recipes.recipe')}
        options={recipes.map(({ id, name }) => ({ value: id, label: name }))}
        value={recipe.id}
        onChange={(recipeId) => changeInputs({ recipeId })}
      />
      <PartialEnergyBanner lines={recipe.lines} />
    </>
  );
}

function EnergyFields({ energy }: { energy: FoodEnergy }): ReactNode {
  const { t } = useTranslation();
  const { inputs, changeInputs, error } = energy;
  return (
    <Field label={t('kitchen.calculator.energy')} error={error}>
      <Column gap={SPACING.sm}>
        <Segments
          label={t('kitchen.calculator.energyBasis')}
          options={ENERGY_BASES.map((value) => ({
            value,
            label: t(`kitchen.calculator.energyBases.${value}`),
          }))}
          value={inputs.basis}
          onChange={(basis) => changeInputs({ basis })}
        />
        {inputs.basis === 'recipe' ? (
          <RecipeChoice energy={energy} />
        ) : (
          <Input
            label={t('kitchen.calculator.energy')}
            inputMode="decimal"
            unit="kcal"
            value={inputs.energyText}
            onChangeText={(energyText) => changeInputs({ energyText })}
            hasError={Boolean(error)}
          />
        )}
      </Column>
    </Field>
  );
}

export function CalculatorFields({
  calculator,
  energy,
}: {
  calculator: FeedCalculator;
  energy: FoodEnergy;
}): ReactNode {
  return (
    <Card>
      <PetFields calculator={calculator} />
      <EnergyFields energy={energy} />
    </Card>
  );
}
