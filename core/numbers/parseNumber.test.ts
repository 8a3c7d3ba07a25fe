import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber } from './parseNumber';

test.each([
  ['4,25', 4.25],
  ['4.25', 4.25],
  ['４．２５', 4.25],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1 234,5', 1234.5],
  ['1,23,456.7', 123456.7],
  ['0,125', 0.125],
  ['.5', 0.5],
  [' -3 ', -3],
])('%j reads as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ ok: true, value });
});

test.each(['', '-', 'abc', '1.2.3', '1,2,3', '1e3', '12 34', '4kg'])('%j is invalid', (text) => {
  expect(parseNumber(text)).toEqual({ ok: false, reason: 'invalid' });
});

test('1,234 is ambiguous without a decimal mark', () => {
  expect(parseNumber('1,234')).toEqual({ ok: false, reason: 'ambiguous' });
});

test.each([
  ['en-US', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
  ['de-CH', '.'],
])('any number formatted for %s reads back', (locale, decimalMark) => {
  const formatter = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.integer(), (thousandths) => {
      expect(parseNumber(formatter.format(thousandths / 1000), decimalMark)).toEqual({
        ok: true,
        value: thousandths / 1000,
      });
    }),
  );
});

test.each([
  ['٤٫٢٥', 4.25],
  ['۴٫۲۵۹', 4.259],
  ['١٬٢٣٠', 1230],
])('%s from an Arabic or Persian number pad is %d in any locale', (text, value) => {
  expect(parseNumber(text, ',')).toEqual({ ok: true, value });
});
