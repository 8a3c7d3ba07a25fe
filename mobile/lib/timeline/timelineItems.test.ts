import { expect, test } from 'vitest';
import { buildEntity } from '../../../test/support/care';
import { toTimelineItems } from './timelineItems';

function buildMeal(localTime: string) {
  return buildEntity('feedLog', { at: new Date(localTime).toISOString(), grams: 40 });
}

const dinner = buildMeal('2027-03-02T23:59');
const breakfast = buildMeal('2027-03-02T00:00');
const previousDinner = buildMeal('2027-03-01T23:59');

test('marks the first entry of each local day', () => {
  const items = toTimelineItems([dinner, breakfast, previousDinner]);
  expect(items.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});

test('an entry stops being the first of its day when a newer one is added', () => {
  toTimelineItems([breakfast]);
  expect(toTimelineItems([dinner, breakfast])[1].isFirstOfDay).toBe(false);
});

test('an unchanged item keeps its identity', () => {
  const [item] = toTimelineItems([previousDinner]);
  expect(toTimelineItems([dinner, previousDinner])[1]).toBe(item);
});
