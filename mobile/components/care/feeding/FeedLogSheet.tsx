import { listUnique } from '@pawmanac/core/collections';
import { toInstant } from '@pawmanac/core/dates/calendarDate';
import { buildWritesForPets } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLivingPets } from '@/hooks/care/useLivingPets';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useDefaultPetId } from '@/hooks/pets/useDefaultPetId';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { createFeedLogFormValues, feedLogFormDefinition } from '@/lib/care/feedLogForm';
import type { SheetProps } from '@/lib/features';
import { parseNumberField } from '@/lib/forms/numberField';
import { toPetOption } from '@/lib/pets/display';
import { ChipField } from '../../sheets/ChoiceFields';
import { DateField } from '../../sheets/DateField';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { FieldPair } from '../../sheets/Field';
import { FormSheet } from '../../sheets/FormSheet';
import { NumberField, TextField } from '../../sheets/TextField';
import { Chip, ChipGroup } from '../../ui/Chip';

const RECENT_MEAL_COUNT = 100;
const SUGGESTED_FOOD_COUNT = 4;

export function FeedLogSheet({ feedLog, petId }: SheetProps['feedLog']): ReactNode {
  const { t } = useTranslation();
  const pets = useLivingPets();
  const meals = useEntities('feedLog');
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const defaultPetId = useDefaultPetId(meals[0]?.space);
  const initialPetId = feedLog?.space ?? petId ?? defaultPetId;

  const form = useSheetForm({
    draftKey: `feedLog/${feedLog?.id ?? petId ?? 'new'}`,
    defaultValues: createFeedLogFormValues(
      initialPetId,
      feedLog ?? meals.find(({ space }) => space === initialPetId),
      feedLog?.at,
    ),
    definition: feedLogFormDefinition,
    toInput: (values) => ({ ...values, grams: parseNumberField(values.grams) }),
    async onSubmit({ petIds, date, time, ...fields }) {
      // Keeping the current seconds orders this meal after one logged earlier in the same minute.
      const data = { ...fields, at: toInstant(date, time, feedLog?.at ?? new Date().toISOString()) };
      await saveWrites(buildWritesForPets({ type: 'feedLog', existing: feedLog, petIds, data, createId }), {
        isAtomic: Boolean(feedLog),
      });
      showToast({ message: t('feedLogs.saved') });
    },
  });
  const { control } = form;
  const [petIds, typedFood] = useWatch({ control, name: ['petIds', 'food'] });
  const suggestedFoods = listUnique(meals.slice(0, RECENT_MEAL_COUNT).map(({ food }) => food))
    .filter((food) => food !== '' && food !== typedFood)
    .slice(0, SUGGESTED_FOOD_COUNT);

  return (
    <FormSheet
      form={form}
      icon={CARE_APPEARANCE.feedLog.icon}
      title={t(feedLog ? 'feedLogs.edit' : 'feedLogs.add')}
    >
      {pets.length > 1 && (
        <ChipField
          control={control}
          name="petIds"
          label={t('labels.pets')}
          options={pets.map(toPetOption)}
          isCollapsible
          selection="multiple"
        />
      )}
      <FieldPair>
        <TextField control={control} name="food" label={t('feedLogs.food')} />
        <NumberField
          control={control}
          name="grams"
          label={t('feedLogs.amount')}
          hint={petIds.length > 1 ? t('feedLogs.amountHint') : undefined}
          unit="g"
        />
      </FieldPair>
      {suggestedFoods.length > 0 && (
        <ChipGroup label={t('labels.suggestions')}>
          {suggestedFoods.map((food) => (
            <Chip key={food} icon="history" label={food} onPress={() => form.setValue('food', food)} />
          ))}
        </ChipGroup>
      )}
      <FieldPair>
        <DateField control={control} name="date" label={t('labels.date')} />
        <DateField control={control} name="time" label={t('labels.time')} mode="time" />
      </FieldPair>
      {feedLog && (
        <DeleteEntryButton entity={feedLog} label={t('feedLogs.delete')} message={t('feedLogs.deleted')} />
      )}
    </FormSheet>
  );
}
