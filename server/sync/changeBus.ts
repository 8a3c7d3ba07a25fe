import { EventEmitter } from 'node:events';

/** Wakes waiting pulls. Publish only after the transaction has committed. */
export interface ChangeBus {
  publish(spaceIds: readonly string[]): void;
  /** Returns the function that unsubscribes. */
  subscribe(spaceIds: readonly string[], onChange: () => void): () => void;
}

/** Reaches the subscribers of this process only. */
export function createLocalChangeBus(): ChangeBus & { publishAll(): void } {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish(spaceIds) {
      for (const spaceId of spaceIds) emitter.emit(spaceId);
    },
    publishAll() {
      for (const spaceId of emitter.eventNames()) emitter.emit(spaceId);
    },
    subscribe(spaceIds, onChange) {
      for (const spaceId of spaceIds) emitter.on(spaceId, onChange);
      return () => {
        for (const spaceId of spaceIds) emitter.off(spaceId, onChange);
      };
    },
  };
}
