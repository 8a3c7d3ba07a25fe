import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateDailyGrams } from '@pawmanac/core/kitchen/feeding';
import { petDefinitions } from '@pawmanac/core/pets/schemas';
import { buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useFeedCalculator } from '@/hooks/kitchen/useFeedCalculator';
import { useFoodEnergy } from '@/hooks/kitchen/useFoodEnergy';
import { useUndoToast } from '@/hooks/useUndoToast';
import { useWrites } from '@/hooks/useWrites';
import { formatPortion } from '@/lib/kitchen/display';
import { toPetOption } from '@/lib/pets/display';
import { Button } from '../../ui/Button';
import { ChipFilter } from '../../ui/Chip';
import { PageScroll, StackPage } from '../../ui/Page';
import { CalculatorFields } from './CalculatorFields';
import { CalculatorResult, MissingResultNotice, WorkingSection } from './CalculatorResult';

export function CalculatorView(): ReactNode {
  const { t } = useTranslation();
  const calculator = useFeedCalculator();
  const energy = useFoodEnergy();
  const { pets, pet, result, weightKg } = calculator;
  const { kcalPer100g } = energy;
  const dailyGrams =
    result.ok && kcalPer100g ? calculateDailyGrams(result.need.dailyKcal, kcalPer100g) : undefined;
  return (
    <StackPage title={t('kitchen.calculator.title')}>
      {/* Outside the scroll view, so that the result stays in view while any field is edited. */}
      <View style={styles.result}>
        <CalculatorResult result={result} dailyGrams={dailyGrams} />
      </View>
      <PageScroll>
        {pets.length > 0 && (
          <ChipFilter<string | null>
            label={t('labels.pet')}
            options={[...pets.map(toPetOption), { value: null, label: t('kitchen.calculator.anyPet') }]}
            value={pet?.id ?? null}
            onChange={calculator.selectPet}
          />
        )}
        <CalculatorFields calculator={calculator} energy={energy} />
        {dailyGrams === undefined && <MissingResultNotice result={result} />}
        {pet && dailyGrams !== undefined && <SetDailyFeedButton pet={pet} dailyGrams={dailyGrams} />}
        {result.ok && weightKg !== undefined && (
          <WorkingSection need={result.need} weightKg={weightKg} kcalPer100g={kcalPer100g} />
        )}
      </PageScroll>
    </StackPage>
  );
}

function SetDailyFeedButton({ pet, dailyGrams }: { pet: Entity<'pet'>; dailyGrams: number }): ReactNode {
  const { t } = useTranslation();
  const { trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  const dailyFeedG = Math.round(dailyGrams);
  if (!petDefinitions.pet.schema.shape.dailyFeedG.safeParse(dailyFeedG).success) return null;

  async function setDailyFeed(): Promise<void> {
    if (!(await trySaveWrites([buildEdit(pet, { dailyFeedG })]))) return;
    showUndoToast(
      t('kitchen.calculator.dailyFeedSet', { name: pet.name, grams: formatPortion(dailyFeedG) }),
      [buildEdit({ ...pet, dailyFeedG }, { dailyFeedG: pet.dailyFeedG })],
    );
  }

  return (
    <Button
      icon="checkmark"
      label={t('kitchen.calculator.setDailyFeed', { name: pet.name })}
      onPress={() => void setDailyFeed()}
    />
  );
}

const styles = StyleSheet.create({ result: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md } });
