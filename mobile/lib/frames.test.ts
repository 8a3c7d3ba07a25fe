import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { waitForFrame } from './frames';

beforeEach(() => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', vi.fn());
});
afterEach(async () => {
  await vi.runAllTimersAsync();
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

test('a wait that starts during a frame lasts until the following frame', async () => {
  void waitForFrame();
  const [frameCallback] = requestAnimationFrame.mock.lastCall;
  frameCallback();
  await Promise.resolve();

  const onResolve = vi.fn();
  void waitForFrame().then(onResolve);
  await vi.advanceTimersByTimeAsync(16);

  expect(onResolve).not.toHaveBeenCalled();
});

test('waits for the same frame share one request', () => {
  void waitForFrame();
  void waitForFrame();
  expect(requestAnimationFrame).toHaveBeenCalledTimes(1);
});

test('resolves while no frames are drawn', async () => {
  const onResolve = vi.fn();
  void waitForFrame().then(onResolve);
  // The 100 ms frame timeout, then a zero-delay timer.
  await vi.advanceTimersByTimeAsync(101);
  expect(onResolve).toHaveBeenCalled();
});
