import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMediaKey, getPosterKey } from '../media/keys';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { buildImportWrites } from './importWrites';
import { deriveImportedId, deriveImportedMediaKey } from './remap';

const [sourceUserId, userId, petId, rowId] = Array.from({ length: 4 }, () => randomUUID());
const importedPetId = deriveImportedId(userId, petId);

const createRow = (type, space, id, data) => ({ type, space, id, data, version: 1, stamps: { '*': 1 } });
const pet = createRow('pet', petId, petId, { name: 'Miso', species: 'cat', authorId: sourceUserId });

function importRows(rows, mediaKeys = []) {
  return buildImportWrites({ userId: sourceUserId, rows, mediaKeys }, userId);
}

test('a pet gets a derived id and no author', () => {
  expect(importRows([pet])).toEqual([
    { type: 'pet', space: importedPetId, row: importedPetId, set: { name: 'Miso', species: 'cat' } },
  ]);
});

test('ids are replaced in values and in keys', () => {
  const expense = createRow('expense', sourceUserId, rowId, {
    petIds: [petId],
    petNames: { [petId]: 'Miso' },
  });
  expect(importRows([expense, pet])[1]).toMatchObject({
    space: userId,
    set: { petIds: [importedPetId], petNames: { [importedPetId]: 'Miso' } },
  });
});

test('a built-in type id is not replaced', () => {
  const record = createRow('record', petId, rowId, { typeId: BUILT_IN_TYPE_IDS.note });
  expect(importRows([pet, record])[1].set.typeId).toBe(BUILT_IN_TYPE_IDS.note);
});

test('a media key without a file is removed', () => {
  const [availableKey, missingKey] = ['a', 'b'].map((name) => createMediaKey(sourceUserId, name, 'photo'));
  const record = createRow('record', petId, rowId, { mediaKeys: [availableKey, missingKey] });
  expect(importRows([pet, record], [availableKey])[1].set).toEqual({
    mediaKeys: [],
    [`mediaKeys:${deriveImportedMediaKey(userId, availableKey)}`]: true,
  });
});

test('a custom type replaces its copy', () => {
  const ownType = createRow('recordType', sourceUserId, rowId, { name: 'Ear drops' });
  const copy = createRow('recordType', petId, rowId, { name: 'Drops' });
  expect(importRows([pet, ownType, copy]).slice(1)).toMatchObject([
    { space: userId, set: { name: 'Ear drops' } },
  ]);
});

test('the entries of a deleted pet are left out', () => {
  const deletedPet = createRow('pet', petId, petId, { ...pet.data, deleted: true });
  expect(importRows([deletedPet, createRow('record', petId, rowId, {})])).toEqual([]);
});

test('server-written rows are left out', () => {
  const portion = createRow('expensePortion', petId, rowId, { amount: '1.00' });
  expect(importRows([pet, portion]).map(({ type }) => type)).toEqual(['pet']);
});

test("a poster's key follows its video's key", () => {
  const videoKey = createMediaKey(sourceUserId, 'clip', 'video');
  expect(deriveImportedMediaKey(userId, getPosterKey(videoKey))).toBe(
    getPosterKey(deriveImportedMediaKey(userId, videoKey)),
  );
});
