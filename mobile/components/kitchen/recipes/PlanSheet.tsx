import type { Entity } from '@pawmanac/core/entities/entity';
import { planBatchLines } from '@pawmanac/core/kitchen/batchPlan';
import { calculateDailyGrams, getFeedingProfile, isCoveredByProfile } from '@pawmanac/core/kitchen/feeding';
import { DIET_SPECIES } from '@pawmanac/core/kitchen/options';
import { getRecipeSpecies, type ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { calculateKcalPer100g } from '@pawmanac/core/kitchen/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolvedLines } from '@/hooks/kitchen/useIngredients';
import { usePetEnergyNeeds, type PetEnergyNeed } from '@/hooks/kitchen/usePetEnergyNeeds';
import { useServingsInput } from '@/hooks/kitchen/useServingsInput';
import { useToday } from '@/hooks/useClock';
import { useOverlays } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { joinDetails } from '@/lib/format';
import { formatKcal, formatPortion, joinNames } from '@/lib/kitchen/display';
import { toPetOption } from '@/lib/pets/display';
import { Field } from '../../sheets/Field';
import { Sheet } from '../../sheets/Sheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { FigureRow } from '../FigureRow';
import { PartialEnergyBanner } from '../Notices';
import { TabooWarnings } from '../taboos/TabooWarnings';
import { BatchAmounts } from './BatchAmounts';
import { ResizeSheet, ServingsInput } from './ResizeSheet';

function PortionRow({
  petNeed: { pet, result },
  kcalPer100g,
}: {
  petNeed: PetEnergyNeed;
  kcalPer100g: number;
}): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  if (!result.ok) {
    return (
      <FigureRow
        label={joinDetails([pet.name, t('kitchen.plan.notCounted')])}
        caption={t(`kitchen.calculator.problems.${result.problem}`)}
      >
        {result.problem === 'noWeight' && (
          <Button
            isCompact
            variant="secondary"
            label={t('kitchen.plan.addWeight')}
            onPress={() => openSheet('measurement', { petId: pet.id })}
          />
        )}
      </FigureRow>
    );
  }
  const { dailyKcal } = result.need;
  return (
    <FigureRow
      label={pet.name}
      caption={formatKcal(dailyKcal)}
      value={formatPortion(calculateDailyGrams(dailyKcal, kcalPer100g))}
    />
  );
}

/** Checks the recipe for each species among `pets`, which may differ from the one it was made for. */
function SpeciesWarnings({
  recipe,
  lines,
  pets,
}: {
  recipe: Entity<'recipe'>;
  lines: readonly ResolvedLine[];
  pets: readonly Entity<'pet'>[];
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const recipeSpecies = getRecipeSpecies(recipe);
  const otherPetNames = pets
    .filter(
      (pet) =>
        recipeSpecies && !isCoveredByProfile(getFeedingProfile(pet, today), recipeSpecies, recipe.lifeStage),
    )
    .map(({ name }) => name);
  return (
    <>
      {DIET_SPECIES.filter((species) => pets.some((pet) => pet.species === species)).map((species) => (
        <TabooWarnings key={species} foods={lines.map(({ ingredient }) => ingredient)} species={species} />
      ))}
      {otherPetNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('kitchen.plan.otherSpecies', { names: joinNames(otherPetNames) })}
        />
      )}
    </>
  );
}

export function PlanSheet({ recipe }: SheetProps['planBatch']): ReactNode {
  const { t } = useTranslation();
  const lines = useResolvedLines(recipe.lines);
  const petNeeds = usePetEnergyNeeds();
  const { servings: dayCount, ...inputProps } = useServingsInput(recipe.servings);
  const [petIds, setPetIds] = useState(() =>
    petNeeds.filter(({ pet }) => pet.species === getRecipeSpecies(recipe)).map(({ pet }) => pet.id),
  );
  const kcalPer100g = calculateKcalPer100g(lines);
  if (petNeeds.length === 0 || kcalPer100g === undefined) {
    return (
      <Sheet icon="paw" title={t('kitchen.plan.title')}>
        <Banner message={t(petNeeds.length === 0 ? 'kitchen.plan.noPets' : 'kitchen.plan.noEnergy')} />
      </Sheet>
    );
  }

  const chosenNeeds = petNeeds.filter(({ pet }) => petIds.includes(pet.id));
  const dailyKcals = chosenNeeds.flatMap(({ result }) => (result.ok ? [result.need.dailyKcal] : []));
  const canPlan = dayCount !== undefined && dailyKcals.length > 0;
  const plannedLines = canPlan ? planBatchLines(lines, { dailyKcals, dayCount, kcalPer100g }) : undefined;
  const togglePet = (petId: string): void =>
    setPetIds(petIds.includes(petId) ? petIds.filter((id) => id !== petId) : [...petIds, petId]);

  return (
    <ResizeSheet
      icon="paw"
      title={t('kitchen.plan.title')}
      recipe={recipe}
      lines={plannedLines}
      servings={dayCount}
    >
      <ServingsInput {...inputProps} label={t('kitchen.plan.days')} />
      <Field label={t('labels.pets')} hint={petIds.length === 0 ? t('validation.chooseOne') : undefined}>
        <ChipGroup label={t('labels.pets')}>
          {petNeeds.map(({ pet }) => (
            <Chip
              key={pet.id}
              {...toPetOption(pet)}
              role="checkbox"
              isSelected={petIds.includes(pet.id)}
              onPress={() => togglePet(pet.id)}
            />
          ))}
        </ChipGroup>
      </Field>
      <SpeciesWarnings recipe={recipe} lines={lines} pets={chosenNeeds.map(({ pet }) => pet)} />
      {chosenNeeds.length > 0 && (
        <Section title={t('kitchen.plan.portions')}>
          {chosenNeeds.map((petNeed) => (
            <PortionRow key={petNeed.pet.id} petNeed={petNeed} kcalPer100g={kcalPer100g} />
          ))}
          <PartialEnergyBanner lines={lines} />
        </Section>
      )}
      {canPlan && <BatchAmounts lines={plannedLines} servings={dayCount} />}
    </ResizeSheet>
  );
}
