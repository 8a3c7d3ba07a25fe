import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { findColumnIndex } from './headers';
import { readTable } from './readTable';
import { writeTable } from './writeTable';

const isKnownName = (name) => findColumnIndex(['food', 'minKg'], name) >= 0;
const readText = (text) => readTable(new TextEncoder().encode(text), isKnownName);
const readCells = (text) => readText(text).rows.map(({ cells }) => cells);

test.each([
  ['commas', 'food,minKg\nPâté,"1,5"\n'],
  ['semicolons', 'food;minKg\nPâté;1,5\n'],
  ['tabs', 'food\tminKg\nPâté\t1,5'],
  ['a byte-order mark', '\uFEFF"food",minKg\nPâté,"1,5"'],
  ['mixed line ends', 'food,minKg\r\nPâté,"1,5"\n'],
  ['a title', 'Food, treats, and more\n\nFOOD;Min kg\nPâté;1,5'],
  ['empty rows and columns', 'food;minKg;;\n;;;\n\n Pâté ; 1,5;;\n'],
  ['unknown column names', 'Futter\nName;Menge\nPâté;1,5'],
])('reads a file with %s', (_name, text) => {
  expect(readCells(text)).toEqual([['Pâté', '1,5']]);
});

test('line numbers count titles, empty rows and line breaks in cells', () => {
  const { rows } = readText('Title\nfood,minKg\n"a\nb",1\n\nc,2');
  expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([3, 6]);
});

test('rows keep their cells and line numbers across batches', () => {
  const indexes = Array.from({ length: 10_000 }, (_, index) => index);
  const { rows } = readText(`food,minKg\n${indexes.map((index) => `\uFEFF"a\nb",${index}`).join('\n')}`);
  expect(rows).toEqual(
    indexes.map((index) => ({ lineNumber: 2 + 2 * index, cells: ['a\nb', String(index)] })),
  );
});

test('an unbalanced quote is reported with its line number', () => {
  expect(() => readText('food,minKg\na,1\n"b,2\nc,3')).toThrow(/^Line 3/);
});

test('bytes that are not UTF-8 are rejected', () => {
  expect(() => readTable(Uint8Array.of(0x50, 0xe2, 0x74, 0xe9), isKnownName)).toThrow('CSV UTF-8');
});

test('a data row with one known name is not taken for the header', () => {
  expect(readText('Name,Menge\nfood,1').header).toEqual(['Name', 'Menge']);
});

test('a file past the column limit is rejected', () => {
  expect(() => readText('a,'.repeat(201))).toThrow('200 columns');
});

test('an empty file is rejected', () => {
  expect(() => readText('\n\n')).toThrow('no rows');
});

test('a file past the size limit is rejected', () => {
  expect(() => readTable(new Uint8Array(LIMITS.importBytes + 1), isKnownName)).toThrow('larger than 20 MB');
});

test('a file past the row limit is rejected', () => {
  expect(() => readText(`food,minKg\n${'a,1\n'.repeat(LIMITS.importRows + 1)}`)).toThrow('100000 rows');
});

test('the writer emits a byte-order mark and escapes formulas but not numbers', () => {
  expect(
    writeTable(
      ['food', 'minKg'],
      [
        ['猫饭', -1],
        ['=1+1', null],
      ],
    ),
  ).toBe("\uFEFFfood,minKg\r\n猫饭,-1\r\n'=1+1,\r\n");
});

test('any trimmed text survives a round trip', () => {
  const cell = fc
    .string({ unit: fc.constantFrom(...`a猫😺 ,;|\t\n"'=+-@`) })
    .map((text) => text.trim())
    .filter(Boolean);
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell)), (rows) => {
      expect(readCells(writeTable(['food', 'minKg'], rows))).toEqual(rows);
    }),
  );
});
