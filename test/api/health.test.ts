import { findVitalRanges } from '@pawmanac/core/health/vitals';
import { BUILT_IN_TYPE_IDS, BUILT_IN_TYPES } from '@pawmanac/core/records/builtInTypes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAccount, setCarer } from '../support/account';
import { buildCareWrite } from '../support/care';
import { BACKENDS } from '../support/server';
import { registerSuiteServer } from '../support/suiteServer';

describe.each(BACKENDS)('health on %s', (backend) => {
  const server = registerSuiteServer(backend);
  let owner, pet;

  beforeEach(async () => {
    owner = await createAccount(server);
    pet = await owner.createPet();
  });

  function buildRangeWrite(low: number, high: number) {
    const set = {
      typeId: BUILT_IN_TYPE_IDS.heartRate,
      unit: 'bpm',
      low,
      high,
      diastolicLow: null,
      diastolicHigh: null,
    };
    return buildCareWrite('vitalRange', pet.id, set);
  }

  test.each(['cat', 'dog'])('every built-in vital has a usual range for an adult %s', async (species) => {
    const context = {
      species,
      lifeStage: 'adult',
      references: await owner.listItems('/vital-refs'),
      vetRanges: [],
    };
    const typesWithoutRange = BUILT_IN_TYPES.filter(
      ({ id, key, units }) =>
        units.length > 0 && !findVitalRanges({ id, builtInKey: key, units }, context)?.value,
    );
    expect(typesWithoutRange).toEqual([]);
  });

  test('a vet’s range whose bounds are reversed is refused', async () => {
    expect(await owner.pushWrites([buildRangeWrite(200, 100)])).toMatchObject([
      { ok: false, error: { code: 'invalid' } },
    ]);
  });

  test('a carer can change the vet’s range that the owner set', async () => {
    const carer = await createAccount(server);
    await setCarer(server, pet.id, carer);
    const original = buildRangeWrite(100, 200);
    await owner.pushWrites([original]);
    expect(await carer.pushWrites([{ ...buildRangeWrite(110, 190), row: original.row }])).toMatchObject([
      { ok: true },
    ]);
  });

  test('a measurement without any measure is refused', async () => {
    const measurement = { petId: pet.id, date: '2026-01-01' };
    await expect(owner.createResource('/measurements', measurement)).rejects.toThrow('400: weightKg');
  });

  test('a measurement with an impossible time is refused', async () => {
    const measurement = { petId: pet.id, date: '2026-01-01', time: '25:00', weightKg: 4 };
    expect((await owner.request('POST', '/measurements', measurement)).status).toBe(400);
  });
});
