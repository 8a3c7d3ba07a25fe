import { expect, test, vi } from 'vitest';

test.each([
  ['US', true, '00:05'],
  ['GB', false, '12:05 am'],
  ['US', null, '12:05 AM'],
])(
  'in region %s with uses24hourClock = %s, a time reads %s',
  async (regionCode, uses24hourClock, expected) => {
    vi.resetModules();
    vi.doMock('expo-localization', () => ({
      getLocales: () => [{ languageTag: `en-${regionCode}`, languageCode: 'en', regionCode }],
      getCalendars: () => [{ uses24hourClock }],
    }));
    const { formatInstant } = await import('./format');
    expect(formatInstant(new Date(2027, 0, 1, 0, 5), 'time').replace(/\s/, ' ')).toBe(expected);
  },
);
