import { createTabooMatcher, filterTaboos } from '@pawmanac/core/kitchen/tabooMatcher';
import { searchTaboos } from '@pawmanac/core/kitchen/tabooSearch';
import { expect, test } from 'vitest';
import { readShippedCatalog } from '../../test/support/kitchenCatalogs';

const taboos = await readShippedCatalog('taboos');
const foods = await readShippedCatalog('foods');
const matchAnyTaboo = createTabooMatcher(taboos);

function listMatchedKeys(name, matchTaboos = matchAnyTaboo) {
  return matchTaboos({ name, tabooKey: null }).map(({ key }) => key);
}

test.each([
  ['Beef with ONIONS', ['onion']],
  ['ｏｎｉｏｎ', ['onion']],
  ['onion,garlic', ['onion', 'garlic']],
  ['garlic-roasted chicken', ['garlic']],
  ['spring onion', ['spring-onion']],
  ['chamomile tea', ['chamomile']],
  ['a cookie', ['sweets']],
  ['grapes tomatoes', ['grapes']],
  ['Salmon fillet (raw)', ['raw-salmon']],
  ['Mushrooms, wild', ['wild-mushrooms']],
  ['salt, milk and onion', ['onion', 'salt', 'milk']],
  ['洋葱炒牛肉', ['onion']],
  ['葡萄干', ['raisins']],
  ['葡萄、糖', ['grapes']],
  ['葡萄糖和葡萄', ['grapes']],
  ['三文鱼（生）', ['raw-salmon']],
])('%s matches %j', (name, expected) => {
  expect(listMatchedKeys(name)).toEqual(expected);
});

test.each([
  'Steak',
  'grapefruit',
  'lamb chops',
  'sweet potato',
  'grape tomatoes',
  'milk thistle',
  'raw salmon oil',
  'Salmon (cooked)',
  '葡萄糖',
  '啤酒酵母',
  '猫薄荷',
  '无盐花生酱',
  '野生三文鱼（熟）',
  '',
])('%j matches nothing', (name) => {
  expect(listMatchedKeys(name)).toEqual([]);
});

test.each([
  ['dog', ['xylitol']],
  ['cat', ['lily']],
])('only the taboos of a %s are matched for it', (species, expected) => {
  expect(listMatchedKeys('xylitol and lily', createTabooMatcher(filterTaboos(taboos, species)))).toEqual(
    expected,
  );
});

test('a renamed reference food stays flagged', () => {
  expect(matchAnyTaboo({ name: 'Vegetable', tabooKey: 'onion' })).toMatchObject([{ key: 'onion' }]);
});

test('every name and alias matches its own taboo', () => {
  const unmatchedNames = taboos.flatMap(({ key, food, foodZh, aliases, aliasesZh }) =>
    [food, foodZh, ...aliases, ...aliasesZh].filter((name) => !listMatchedKeys(name).includes(key)),
  );
  expect(unmatchedNames).toEqual([]);
});

test('every reference food is flagged alike in English and Chinese', () => {
  const differingFoods = foods.filter(
    ({ name, nameZh }) => String(listMatchedKeys(name)) !== String(listMatchedKeys(nameZh)),
  );
  expect(differingFoods.map(({ name }) => name)).toEqual([]);
});

test.each([
  ['choc', 'chocolate'],
  ['scallion', 'spring-onion'],
  ['beef and onion pie', 'onion'],
  ['提子', 'grapes'],
  ['木糖', 'xylitol'],
])('a search for %s finds %s first', (query, expected) => {
  expect(searchTaboos(taboos, query, matchAnyTaboo)[0].key).toBe(expected);
});
