import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getProductKey, parseDrugCode } from './code';

const GS = '\u001d';
const GTIN = '00354771966011';

describe('GS1', () => {
  test.each([
    `01${GTIN}1728063010AB1234${GS}21SN0001`,
    `]d201${GTIN}21SN0001${GS}10AB1234${GS}17280630`,
    `${GS}01${GTIN}112606011728063010AB1234`,
    `(01)${GTIN}(17)280630(10)AB1234(21)SN0001`,
    `(01) ${GTIN} (17) 280600 (10) AB1234`,
    `https://example.com/01/${GTIN}/10/AB1234/21/SN0001?17=280630`,
    'https://example.com/17/pets/01/354771966011/10/AB%31234?lang=en&17=280630#label',
  ])('%j gives the GTIN, expiry and lot', (text) => {
    expect(parseDrugCode(text)).toEqual({ productKey: GTIN, expiresAt: '2028-06-30', lot: 'AB1234' });
  });

  test('24 digits of GTIN and expiry are not a trace code', () => {
    expect(parseDrugCode(`01${GTIN}17280630`)).toEqual({ productKey: GTIN, expiresAt: '2028-06-30' });
  });

  test.each(['280230', '281301', '280001', '280000', '2806'])(
    'the invalid expiry %s is ignored',
    (expiry) => {
      expect(parseDrugCode(`(01)${GTIN}(17)${expiry}`)).toEqual({ productKey: GTIN });
    },
  );
});

describe('Chinese trace codes', () => {
  const TRACE_CODE = '201512270003700019840759';

  test.each(['，', ','])('fields are separated by %j', (separator) => {
    const traceLabel = {
      traceCode: TRACE_CODE,
      name: '注射用硫酸链霉素',
      approvalNo: '兽药字（2015）220442658',
      maker: '泰信',
      phone: '0825-0000000',
    };
    expect(parseDrugCode(Object.values(traceLabel).join(separator))).toEqual({
      productKey: '兽药字(2015)220442658',
      traceLabel,
    });
  });

  test('a name can contain a comma', () => {
    expect(
      parseDrugCode(`${TRACE_CODE}，疫苗（A株，B株），兽药生字000000001，示例`).traceLabel,
    ).toMatchObject({
      name: '疫苗（A株，B株）',
      approvalNo: '兽药生字000000001',
    });
  });

  test('24 bare digits are a trace code without an expiry', () => {
    const { traceLabel, expiresAt } = parseDrugCode(TRACE_CODE);
    expect([traceLabel?.traceCode, expiresAt]).toEqual([TRACE_CODE, undefined]);
  });
});

test.each([
  ['354771966011', GTIN],
  ['0354771966011', GTIN],
  ['3 54771 96601 1', GTIN],
  ['354771966012', '354771966012'],
  ['NDC 54771-9660-1', '54771-9660-1'],
  ['nada # 141-152', 'NADA 141-152'],
  ['ANADA200673', 'ANADA 200-673'],
  [' ｖｅｔ-001 ', 'VET-001'],
])('the product key of %j is %j', (text, expected) => {
  expect(getProductKey(text)).toBe(expected);
});

test('a product key is its own product key', () => {
  const prefix = fc.constantFrom(
    '',
    'nada ',
    'NDC ',
    '兽药字',
    `(01)${GTIN}`,
    `https://example.com/01/${GTIN}/10/`,
  );
  fc.assert(
    fc.property(prefix, fc.stringMatching(/^[a-zA-Z0-9 %(),-]{0,20}$/), (start, remainder) => {
      const productKey = getProductKey(start + remainder);
      expect(getProductKey(productKey)).toBe(productKey);
    }),
  );
});
