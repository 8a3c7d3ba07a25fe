import { expect, test } from 'vitest';
import { VOCABULARIES } from '../../test/support/spreadsheets';
import { inferListType, matchColumns } from './columns';

test.each([
  ['Name,Species,Breed', 'pet'],
  ['Date,Item,Amount', 'expense'],
  ['Date,Time,Pet,Amount', 'expense'],
  ['Date,Pet,Medicine,Cost', 'expense'],
  ['Date,Item,Quantity,Unit,Price', 'expense'],
  ['时间,金额', 'expense'],
  ['Date,Pet,Grams', 'measurement'],
  ['Date,Pet,Species,Breed,Weight', 'measurement'],
  ['Date,Pet,Type,Note', 'record'],
  ['Date,Pet,Item', 'record'],
  ['Date,Pet,Food,Amount', 'feedLog'],
  ['药名,剂量,时间,开始日期', 'medicine'],
  ['Title,Date,Time,Repeat', 'reminder'],
  ['Date,Time,Pet,Medicine,Dose', 'completion'],
  ['Name,Qty,Best before', 'item'],
  ['食材,单价,库存', 'ingredient'],
  ['Food,Calories,Protein', 'ingredient'],
  ['Recipe,Ingredient,Grams', 'recipe'],
  ['Date,Recipe,Ingredient,Grams', 'batch'],
])('the header %s is inferred as %s', (header, listType) => {
  expect(inferListType(header.split(','), VOCABULARIES)).toBe(listType);
});

test.each([
  ['Name,Dose', { medicine: 0, dose: 1 }],
  ['Name,Medicine', { pet: 0, medicine: 1 }],
])('each column of %s goes to one field', (header, columns) => {
  expect(matchColumns(header.split(','), 'medicine', VOCABULARIES)).toEqual(columns);
});

test.each(['Calcium (g)', 'Calcium (mg/kg)', 'Energy (kJ)', 'Stock (cans)', 'Price (per pack)'])(
  '%s is not mapped, because its unit differs',
  (columnName) => {
    expect(matchColumns(['Ingredient', columnName], 'ingredient', VOCABULARIES)).toEqual({ ingredient: 0 });
  },
);
