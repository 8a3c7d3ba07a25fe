import { expect, test } from 'vitest';
import { parseDrugCode } from './code';
import { findDrug, getMissKey } from './match';

const createDrug = (code: string) => ({ approvalNo: '', codes: [code] });

test.each([
  ['354771966011', '54771-9660-1'],
  ['300610387028', '0061-0387-02'],
  ['351072098014', '51072-098-01'],
  ['354771966011', '54771-9660'],
  ['5477196601', '54771-9660-1'],
  ['54771-9660-1', '00354771966011'],
  ['54771-9660-01', '54771-9660-1'],
  ['00061038702', '0061-0387-02'],
  ['https://example.com/drops?serial=7', 'HTTPS://EXAMPLE.COM/DROPS'],
])('%s matches the catalogue code %s', (text, catalogCode) => {
  const drug = createDrug(catalogCode);
  expect(findDrug([drug], parseDrugCode(text))).toBe(drug);
});

test.each([
  ['354771966012', '54771-9660-1'],
  ['358198053033', '58198-0053-3'],
  ['58198-0053-03', '58198-0530-3'],
  [' ', 'VET-001'],
])('%j does not match the catalogue code %s', (text, catalogCode) => {
  expect(findDrug([createDrug(catalogCode)], parseDrugCode(text))).toBeUndefined();
});

test('a package code takes precedence over a product code', () => {
  const drugs = [createDrug('54771-9660'), createDrug('54771-9660-1')];
  expect(findDrug(drugs, parseDrugCode('354771966011'))).toBe(drugs[1]);
});

test.each([
  ['(01)00354771966011(21)SN0001', '00354771966011'],
  ['202501150000100000000001,示例驱虫片,兽药字000000001', '兽药字000000001'],
  ['202501150000100000000001', 'TRACE-COMPANY-00001'],
  ['https://example.com/drops?token=secret', 'HTTPS://EXAMPLE.COM/DROPS'],
  ['https://user:secret@example.com/', undefined],
  ['WIFI:S:Home;T:WPA;P:secret;;', undefined],
])('the miss key of %j is %j', (text, expected) => {
  expect(getMissKey(parseDrugCode(text))).toBe(expected);
});
