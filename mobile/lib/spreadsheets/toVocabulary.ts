import { DIET_SPECIES } from '@pawmanac/core/kitchen/options';
import { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from '@pawmanac/core/records/excretion';
import type { Vocabulary } from '@pawmanac/core/spreadsheets/vocabulary';
import type { en } from '@/constants/translations/en';

function pickNames<Key extends string>(
  keys: readonly Key[],
  names: Record<NoInfer<Key>, string>,
): Record<Key, string> {
  return Object.fromEntries(keys.map((key) => [key, names[key]])) as Record<Key, string>;
}

/** Files use the same words as the screens. */
export function toVocabulary(translation: typeof en): Vocabulary {
  const { agenda, expenses, items, kitchen, pets, records, schedule, spreadsheets } = translation;
  return {
    columnNames: {
      ...pets.fields,
      ...kitchen.nutrition.macros,
      ...kitchen.nutrition.nutrients,
      ...spreadsheets.fields,
    },
    choiceNames: {
      boolean: pickNames(['yes', 'no'], spreadsheets.choices),
      category: expenses.categories,
      recordType: records.types,
      excretionKind: pickNames(EXCRETION_KINDS, records.excretion),
      consistency: pickNames(EXCRETION_CONSISTENCIES, records.excretion),
      color: pickNames(EXCRETION_COLORS, records.excretion),
      species: pets.species,
      sex: pets.sexes,
      status: pets.statuses,
      repeat: schedule.repeats,
      times: { asNeeded: schedule.asNeeded },
      taskType: pickNames(['medicine', 'reminder', 'item'], spreadsheets.fields),
      taskName: { deleted: spreadsheets.choices.deletedTask },
      outcome: pickNames(['given', 'done', 'skipped'], agenda),
      itemCategory: items.categories,
      group: kitchen.groups,
      recipeKind: kitchen.recipes.kinds,
      dietSpecies: pickNames(DIET_SPECIES, pets.species),
      lifeStage: kitchen.recipes.lifeStages,
    },
  };
}
