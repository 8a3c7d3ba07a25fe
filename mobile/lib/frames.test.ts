import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitForFrame } from './frames';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', vi.fn());
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('resolves after the next frame', async () => {
  const onResolve = vi.fn();
  void waitForFrame().then(onResolve);
  await vi.advanceTimersByTimeAsync(16);
  expect(onResolve).not.toHaveBeenCalled();

  const [frameCallback] = requestAnimationFrame.mock.lastCall;
  frameCallback();
  await vi.advanceTimersByTimeAsync(0);

  expect(onResolve).toHaveBeenCalled();
});

test('resolves while no frames are drawn', async () => {
  const waiting = waitForFrame();
  await vi.advanceTimersByTimeAsync(100);
  await expect(waiting).resolves.toBeUndefined();
});
