import { expect, test } from 'vitest';
import { fitVideoSize, isVideoTooLong } from './video';

test.each([
  [3840, 2160, 1280, 720],
  [1080, 1920, 720, 1280],
  [1440, 1080, 960, 720],
  [1080, 2400, 576, 1280],
  [1080, 1080, 720, 720],
  [641, 361, 640, 360],
])('%i×%i is compressed to %i×%i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitVideoSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test.each([
  [60, false],
  [60.07, false],
  [61, true],
])('isVideoTooLong(%d) is %s', (durationSeconds, expected) => {
  expect(isVideoTooLong(durationSeconds)).toBe(expected);
});
