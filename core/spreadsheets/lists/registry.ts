import type { Entity } from '../../entities/entity';
import type { DiarySnapshot, ListType } from '../model';
import { batchList } from './batches';
import { completionList } from './completions';
import type { ListDefinition } from './definition';
import { expenseList } from './expenses';
import { feedLogList } from './feedLogs';
import { ingredientList } from './ingredients';
import { itemList } from './items';
import { measurementList } from './measurements';
import { medicineList } from './medicines';
import { petList } from './pets';
import { recipeList } from './recipes';
import { recordList } from './records';
import { reminderList } from './reminders';

const LISTS: { [Type in ListType]: ListDefinition<Type> } = {
  pet: petList,
  expense: expenseList,
  measurement: measurementList,
  record: recordList,
  feedLog: feedLogList,
  medicine: medicineList,
  reminder: reminderList,
  completion: completionList,
  item: itemList,
  ingredient: ingredientList,
  recipe: recipeList,
  batch: batchList,
};

export function getList<Type extends ListType>(listType: Type): ListDefinition<Type> {
  return LISTS[listType];
}

export function getListEntities(listType: ListType, diary: DiarySnapshot): readonly Entity<ListType>[] {
  return getList(listType).listEntities?.(diary) ?? diary.listEntities(listType);
}
