import { expect, test } from 'vitest';
import { isLabelledFor } from './species';

test.each([
  ['cat, dog', 'dog', true],
  ['Dogs and cats', 'cat', true],
  ['犬、猫', 'cat', true],
  ['dog', 'cat', false],
  ['cattle', 'cat', false],
  ['dogs; not for cats', 'cat', false],
  ['', 'cat', false],
  ['rabbit', 'other', false],
] as const)('isLabelledFor(%j, %j) is %s', (labelSpecies, species, expected) => {
  expect(isLabelledFor(labelSpecies, species)).toBe(expected);
});
