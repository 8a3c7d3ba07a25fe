import { expect, test, vi } from 'vitest';
import { describeTrend } from './display';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test("a weight chart's summary gives a weight under 1 kg in grams", () => {
  const points = [0.096, 1.23].map((value, index) => ({ id: String(index), time: index, value }));
  expect(describeTrend({ unit: 'kg', lines: [{ points }] })).toContain('Lowest 96 g, highest 1.23 kg.');
});
