import { TABLES } from '@pawmanac/server/admin/tables/definitions';
import { beforeAll, describe, expect, test } from 'vitest';
import { signInOperator } from '../support/operator';
import { registerSuiteServer } from '../support/suiteServer';

const server = registerSuiteServer('postgres');
let operator;

beforeAll(async () => {
  operator = await signInOperator(server);
});

const listItems = (name) => server.context.database.stores.catalogs.listItems(name);
const listCoupons = async (code: string) => (await listItems('coupons')).filter((item) => item.code === code);
const addCoupon = (fields: object) =>
  operator.submitForm('/admin/tables/coupons/new', { title: 'Offer', validTo: '2990-01-01', ...fields });

async function previewCsv(tableName: string, csv: string) {
  const { location } = await operator.uploadCsv(tableName, csv);
  return {
    text: (await operator.getPage(location)).text,
    confirmImport: () => operator.submitForm(location),
  };
}

async function importCsv(tableName: string, csv: string) {
  await (await previewCsv(tableName, csv)).confirmImport();
}

describe('the editor', () => {
  test('a refused form names the error and keeps what was typed', async () => {
    const { text } = await addCoupon({ code: 'TYPED', validTo: '2990-02-30' });
    expect(text).toContain('Enter a date as YYYY-MM-DD.');
    expect(text).toContain('value="TYPED"');
  });

  test('a double submit adds one item', async () => {
    await Promise.all([addCoupon({ code: 'TWICE' }), addCoupon({ code: 'TWICE' })]);
    expect(await listCoupons('TWICE')).toHaveLength(1);
  });

  test('a code cannot be given to two drugs', async () => {
    await operator.submitForm('/admin/tables/drugs/new', { name: 'First', codes: 'SHARED-1' });
    const { text } = await operator.submitForm('/admin/tables/drugs/new', {
      name: 'Second',
      codes: 'OWN-1\r\nshared-1',
    });
    expect(text).toContain('SHARED-1 already belongs to First.');
  });

  test('a deletion can be undone', async () => {
    await addCoupon({ code: 'UNDO' });
    const [coupon] = await listCoupons('UNDO');
    const { location } = await operator.submitForm(`/admin/tables/coupons/items/${coupon.id}/delete`);
    expect(await listCoupons('UNDO')).toEqual([]);
    const [undoPath] = /\/admin\/log\/\d+\/undo/.exec((await operator.getPage(location)).text);
    await operator.submitForm(undoPath);
    expect(await listCoupons('UNDO')).toEqual([coupon]);
  });

  test('search ignores case and accents', async () => {
    await addCoupon({ title: 'PÂTÉ', code: 'MATCHING' });
    await addCoupon({ title: 'Litter', code: 'UNRELATED' });
    const { text } = await operator.getPage('/admin/tables/coupons?q=pate');
    expect([text.includes('MATCHING'), text.includes('UNRELATED')]).toEqual([true, false]);
  });
});

describe('CSV', () => {
  test('a preview saves nothing', async () => {
    const { text } = await previewCsv('coupons', 'title,code,validTo\nOffer,PREVIEW,2990-01-01');
    expect(text).toContain('1 to add');
    expect(await listCoupons('PREVIEW')).toEqual([]);
  });

  test.each([
    ['Offer,B,soon', 'validTo: Enter a date as YYYY-MM-DD.'],
    [',B,2990-01-01', 'title: Fill this in.'],
    ['Offer,B,2990-01-01,extra', 'This row has more cells than the header.'],
    ['offer,a,2991-01-01', 'This is the same coupon as on line 2.'],
  ])('the row %j is reported by its line', async (row, message) => {
    const { text } = await previewCsv('coupons', `title,code,validTo\nOffer,A,2990-01-01\n${row}`);
    expect(text).toContain(`<td>3</td><td class="problem">${message}</td>`);
  });

  test('an import saves the valid rows and skips the others', async () => {
    await importCsv('coupons', 'Title;Code;Last day\n猫饭;MIXED;2990-01-01\nInvalid;MIXED;soon');
    expect(await listCoupons('MIXED')).toMatchObject([{ title: '猫饭' }]);
  });

  test('a row updates the item with its key and keeps the columns that the file lacks', async () => {
    await importCsv('weight-refs', 'species,breed,minKg,maxKg\ncat,Imported breed,3,4');
    await importCsv('weight-refs', 'species;breed;maxKg\nCat;Imported breed;4,25');
    const items = (await listItems('weight-refs')).filter(({ breed }) => breed === 'Imported breed');
    expect(items).toMatchObject([{ minKg: 3, maxKg: 4.25 }]);
  });

  test('a file that is not UTF-8 is refused', async () => {
    expect((await operator.uploadCsv('coupons', Uint8Array.of(0xff, 0xfe, 0x41, 0))).text).toContain(
      'not UTF-8',
    );
  });

  test('an export escapes formulas', async () => {
    await addCoupon({ title: '=1+1', code: 'FORMULA' });
    expect((await operator.getPage('/admin/tables/coupons/export')).text).toContain("'=1+1,FORMULA");
  });

  test.each(TABLES)('importing the export of $name changes nothing', async ({ name }) => {
    const { text: csv } = await operator.getPage(`/admin/tables/${name}/export`);
    const [, unchangedCount] = /(\d+) unchanged/.exec((await previewCsv(name, csv)).text);
    expect(Number(unchangedCount)).toBe((await listItems(name)).length);
  });
});
