import { expect, test } from 'vitest';
import { createDiary } from '../../test/support/spreadsheets';

function exportItemCells(fields) {
  const diary = createDiary();
  diary.addEntity('item', { name: 'Kibble', ...fields });
  const [name, , quantity] = diary.exportFile('item').split('\r\n')[1].split(',');
  return { name, quantity };
}

test.each(['=1+1', '-5', '007', '1/2', '5%', '1e5', 'May 5', '8 am', 'TRUE'])(
  'the text %s gets one apostrophe',
  (name) => {
    expect(exportItemCells({ name }).name).toBe(`'${name}`);
  },
);

test.each(['猫饭', '2 units', 'May'])('the text %s is written as it is', (name) => {
  expect(exportItemCells({ name }).name).toBe(name);
});

test.each([
  [4.25, '4.25'],
  [4.125, '4.1250'],
  [0.002, '0.0020'],
])('the number %d is written as %s', (qty, cell) => {
  expect(exportItemCells({ qty }).quantity).toBe(cell);
});
