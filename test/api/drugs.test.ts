import { randomUUID } from 'node:crypto';
import { CATALOG_SCHEMAS } from '@pawmanac/core/catalogs/schemas';
import { LIMITS } from '@pawmanac/core/limits';
import { readDataFile } from '@pawmanac/server/catalogs/source';
import { listOpenMisses } from '@pawmanac/server/drugs/misses';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount } from '../support/account';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('drugs on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let account;

  beforeEach(async () => {
    account = await createAccount(server);
  });

  const lookUpCode = (code) => account.request('GET', `/drugs/${encodeURIComponent(code)}`);
  const findMiss = async (code) =>
    (await listOpenMisses(server.context.database.stores)).find((miss) => miss.code === code);
  const insertDrug = (fields) =>
    server.context.database.stores.catalogs.insertItems('drugs', [
      { ...CATALOG_SCHEMAS.drugs.parse(fields), id: randomUUID() },
    ]);

  test('a known code returns the drug', async () => {
    expect((await lookUpCode('354771966011')).body).toMatchObject({
      code: '354771966011',
      name: 'Revolution',
      maker: 'Zoetis Inc.',
      ingredient: 'selamectin',
      species: 'cat, dog',
      dosage: expect.stringContaining('6 mg/kg'),
      approvalNo: 'NADA 141-152',
    });
  });

  test('every shipped code finds its own drug', async () => {
    for (const row of await readDataFile('drugs.csv')) {
      const codes = [row.approval_no, row.product_ndcs, row.package_ndcs, row.upc_a_derived]
        .flatMap((cell) => cell.split(';'))
        .filter(Boolean);
      const replies = await Promise.all(codes.map(lookUpCode));
      expect(replies.map(({ body }) => body.name)).toEqual(codes.map(() => row.name));
    }
  });

  test('a URL can be the code', async () => {
    expect((await lookUpCode('https://example.com/01/00354771966011?17=280630')).body.name).toBe(
      'Revolution',
    );
  });

  test('an operator’s plain code matches in any case', async () => {
    await insertDrug({ name: 'Ear drops', codes: ['Vet-001'] });
    expect((await lookUpCode('vET-001')).body.name).toBe('Ear drops');
  });

  test('a Chinese code matches by its approval number', async () => {
    await insertDrug({ name: '示例滴剂', approvalNo: '兽药字(2015)000000002' });
    expect(
      (await lookUpCode('202501150000100000000009，滴剂，兽药字（2015）000000002，示例')).body.name,
    ).toBe('示例滴剂');
  });

  test.each(['UNKNOWN', 'a\0b', '{"a",b}', "it's 100%"])('the unknown code %j is not found', async (code) => {
    expect((await lookUpCode(code)).status).toBe(404);
  });

  test('a code over the length limit is refused', async () => {
    expect((await lookUpCode('1'.repeat(LIMITS.drugCodeLength + 1))).status).toBe(400);
  });

  test('misses of two packs are counted under one product', async () => {
    await Promise.all(
      [1, 2].map((serial) => lookUpCode(`20250115000010000000000${serial},驱虫片,兽药字000000001,示例`)),
    );
    expect(await findMiss('兽药字000000001')).toMatchObject({ missCount: 2, description: '驱虫片, 示例' });
  });

  test('a miss is no longer listed once a drug has its code', async () => {
    await lookUpCode('VET-002');
    expect(await findMiss('VET-002')).toBeDefined();
    await insertDrug({ name: 'Eye drops', codes: ['VET-002'] });
    expect(await findMiss('VET-002')).toBeUndefined();
  });

  test('a user’s misses are rate limited', async () => {
    await Promise.all(Array.from({ length: LIMITS.drugMissesPerHour }, () => lookUpCode('VET-003')));
    expect((await lookUpCode('VET-003')).status).toBe(429);
  });
});
