import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { packPushes, partitionQueue } from './queue';

const error = { code: 'invalid', message: 'refused' };
const createEntry = (mutation, fields = {}) => ({
  mutation: { type: 'record', set: {}, ...mutation },
  isCreate: true,
  ...fields,
});

test.each([
  ['its space', { space: 'refused', row: 'other' }],
  ['its row', { space: 'pet', row: 'refused' }],
  ['a field', { space: 'pet', row: 'other', set: { lines: [{ ingredientId: 'refused' }] } }],
])('a write that names a refused new row in %s waits with it', (_relation, mutation) => {
  const queue = [
    createEntry({ space: 'user', row: 'refused' }, { error }),
    createEntry(mutation),
    createEntry({ space: 'pet', row: 'unrelated' }),
  ];
  expect(partitionQueue(queue)).toMatchObject({
    pending: [queue[2]],
    refusals: [{ entries: queue.slice(0, 2) }],
  });
});

test('a refused edit holds up no later edit of its row', () => {
  const queue = [
    createEntry({ space: 'pet', row: 'pet' }, { isCreate: false, error }),
    createEntry({ space: 'pet', row: 'pet' }, { isCreate: false }),
  ];
  expect(partitionQueue(queue).pending).toEqual([queue[1]]);
});

test('a group is never split across pushes', () => {
  expect(packPushes([Array(499).fill({}), [{}, {}]]).map((push) => push.length)).toEqual([499, 2]);
});

test('pushes of long Chinese text stay under the size limit', () => {
  const pushes = packPushes(Array(200).fill([{ set: { text: '猫'.repeat(LIMITS.textLength) } }]));
  expect(
    Math.max(...pushes.map((mutations) => Buffer.byteLength(JSON.stringify({ mutations })))),
  ).toBeLessThan(LIMITS.pushBytes);
});
