import { configureStore } from '@reduxjs/toolkit';
import { expect, test, vi } from 'vitest';
import { createPausableStore } from './pausableStore';

function incrementWhilePaused() {
  const source = configureStore({
    reducer: (count = 0, { type }) => (type === 'increment' ? count + 1 : count),
  });
  const pausable = createPausableStore(source);
  pausable.pause();
  const listener = vi.fn();
  pausable.store.subscribe(listener);
  source.dispatch({ type: 'increment' });
  return { ...pausable, listener };
}

test('a paused store hides a change', () => {
  const { store, listener } = incrementWhilePaused();
  expect([store.getState(), listener.mock.calls.length]).toEqual([0, 0]);
});

test.each(['resume', 'pause'])('%s publishes the hidden change', (method) => {
  const pausable = incrementWhilePaused();
  pausable[method]();
  expect([pausable.store.getState(), pausable.listener.mock.calls.length]).toEqual([1, 1]);
});
