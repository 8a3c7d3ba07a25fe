import type { ItemCategory, Repeat } from '../care/options';
import type { EntityData } from '../entities/schemas';
import type { BuiltInCategory } from '../expenses/categories';
import type { DietSpecies, FoodGroup, RecipeKind } from '../kitchen/options';
import type { BuiltInTypeKey } from '../records/builtInTypes';
import type { EXCRETION_COLORS, EXCRETION_CONSISTENCIES, EXCRETION_KINDS } from '../records/excretion';
import type { ColumnField } from './fields';

/** The stored values of each set of choices. */
export interface Choices {
  boolean: 'yes' | 'no';
  category: BuiltInCategory;
  recordType: BuiltInTypeKey;
  excretionKind: (typeof EXCRETION_KINDS)[number];
  consistency: (typeof EXCRETION_CONSISTENCIES)[number];
  color: (typeof EXCRETION_COLORS)[number];
  species: EntityData<'pet'>['species'];
  sex: EntityData<'pet'>['sex'];
  status: EntityData<'pet'>['status'];
  repeat: Repeat;
  times: 'asNeeded';
  taskType: EntityData<'completion'>['taskType'];
  taskName: 'deleted';
  outcome: 'given' | 'done' | 'skipped';
  itemCategory: ItemCategory;
  group: FoodGroup;
  recipeKind: RecipeKind;
  dietSpecies: DietSpecies;
  lifeStage: EntityData<'recipe'>['lifeStage'];
}

export type ChoiceSet = keyof Choices;

/** One language's names. An export uses the user's vocabulary, and an import accepts all of them. */
export interface Vocabulary {
  columnNames: Record<ColumnField, string>;
  choiceNames: { [Set in ChoiceSet]: Record<Choices[Set], string> };
}
