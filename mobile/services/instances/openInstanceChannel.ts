import type { OpenInstanceChannel } from './contract';

/** A phone runs one instance, which is always the leader and has nobody to notify. */
export const openInstanceChannel: OpenInstanceChannel = () => ({
  postMessage: () => undefined,
  requestLeadership: (onElected) => onElected(),
  close: () => undefined,
});
