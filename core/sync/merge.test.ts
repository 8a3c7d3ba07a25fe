import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStamp, mergeMutation } from './merge';
import { diffFields } from './writes';

const mergeAll = (edits, row?) =>
  edits.reduce(
    (merged, [at, set]) =>
      mergeMutation(merged, { id: 'm', space: 's', type: 'record', row: 'r', at, set }, 'author'),
    row,
  );
const created = mergeAll([[10, { text: 'created', mediaKeys: ['a'] }]]);

test('edits with distinct stamps give the same fields in any order', () => {
  const editsArbitrary = fc.uniqueArray(
    fc.tuple(fc.nat(50), fc.dictionary(fc.constantFrom('text', 'value', 'deleted'), fc.nat())),
    { selector: ([at]) => at },
  );
  fc.assert(
    fc.property(editsArbitrary, (edits) => {
      expect(mergeAll(edits, created).data).toEqual(mergeAll(edits.toReversed(), created).data);
    }),
  );
});

test('the later arrival wins a tie', () => {
  expect(mergeAll([[10, { text: 'tied' }]], created).data.text).toBe('tied');
});

test('photos added on two devices both survive', () => {
  const edits = [
    [30, diffFields('record', created.data, { mediaKeys: ['a', 'b'] })],
    [20, diffFields('record', created.data, { mediaKeys: ['c'] })],
  ];
  expect(mergeAll(edits, created).data.mediaKeys).toEqual(['b', 'c']);
});

test('documents added on two devices both keep their names', () => {
  const edits = [
    [30, { 'mediaKeys:b': true, documentNames: { b: 'Blood panel' } }],
    [20, { 'mediaKeys:c': true, documentNames: { c: 'X-ray' } }],
  ];
  expect(mergeAll(edits, created).data.documentNames).toEqual({ b: 'Blood panel', c: 'X-ray' });
});

test('a removed document loses its name', () => {
  const edits = [
    [20, { 'mediaKeys:b': true, documentNames: { b: 'Blood panel' } }],
    [30, { 'mediaKeys:b': false, documentNames: null }],
  ];
  expect(mergeAll(edits, created).data.documentNames).toBeNull();
});

test('a delete holds against a later edit', () => {
  expect(
    mergeAll(
      [
        [20, { deleted: true }],
        [30, { text: 'later' }],
      ],
      created,
    ).data.deleted,
  ).toBe(true);
});

test('a slow clock still stamps past the known stamp', () => {
  expect(createStamp(created, { text: 'x' }, 3)).toBe(11);
});

test('a changed field brings its linked fields', () => {
  expect(
    diffFields('pet', { name: 'Miso', status: 'healthy', deathDate: null }, { name: 'Miso', status: 'ill' }),
  ).toEqual({ status: 'ill', deathDate: null });
});
