import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateChartLayout, findNearestPoint } from './chartLayout';

const PLOT_SIZE = { width: 300, height: 100 };

function buildPoints(values: number[]) {
  return values.map((value, index) => ({ id: String(index), time: index * 1000, value }));
}

function layOutPoints(points, range = undefined) {
  return calculateChartLayout({ unit: '', lines: [{ points, range }] }, PLOT_SIZE);
}

test('every point is inside the plot, whatever the values', () => {
  const readings = fc.array(fc.double({ min: -1e9, max: 1e9, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(readings, (values) => {
      for (const { y } of layOutPoints(buildPoints(values)).lines[0]) {
        expect(y).toBeGreaterThan(-0.01);
        expect(y).toBeLessThan(PLOT_SIZE.height + 0.01);
      }
    }),
    { examples: [[[0]], [[4, 4]]] },
  );
});

test('a single point is centred', () => {
  expect(layOutPoints(buildPoints([4])).lines[0][0].x).toBe(150);
});

test('only points beyond a bound are marked', () => {
  const [points] = layOutPoints(buildPoints([14, 15, 30, 31]), { low: 15, high: 30 }).lines;
  expect(points.map(({ isOutside }) => isOutside)).toEqual([true, false, false, true]);
});

test('a band without a lower bound reaches the bottom of the plot', () => {
  const [band] = layOutPoints(buildPoints([8, 9]), { low: null, high: 13.6 }).bands;
  expect(band.y + band.height).toBeCloseTo(PLOT_SIZE.height);
});

test('height decides a tap between two points of the same time', () => {
  const points = [
    { id: 'low', time: 0, value: 1 },
    { id: 'high', time: 0, value: 9 },
  ];
  expect(findNearestPoint(points, layOutPoints(points), { x: 150, y: 0 }).id).toBe('high');
});

describe('5,000 readings', () => {
  const values = Array.from({ length: 5000 }, (_, index) => 10 + Math.sin(index));

  test('are drawn with few points', () => {
    expect(layOutPoints(buildPoints(values)).lines[0].length).toBeLessThan(125);
  });

  test('keep a spike, a dip and both ends', () => {
    const indexPairs = fc.uniqueArray(fc.nat({ max: 4999 }), { minLength: 2, maxLength: 2 });
    fc.assert(
      fc.property(indexPairs, ([spikeIndex, dipIndex]) => {
        const points = buildPoints(values.with(spikeIndex, 30).with(dipIndex, 1));
        const drawnIndexes = layOutPoints(points).lines[0].map(({ id }) => Number(id));
        expect(drawnIndexes).toEqual(expect.arrayContaining([0, spikeIndex, dipIndex, 4999]));
      }),
    );
  });
});
