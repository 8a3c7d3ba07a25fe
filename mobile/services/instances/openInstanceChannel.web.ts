import type { InstanceChannel } from './contract';

export function openInstanceChannel<Message>(
  userId: string,
  onMessage: (message: Message) => void,
): InstanceChannel<Message> {
  const name = `diary-${userId}`;
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event: MessageEvent<Message>) => onMessage(event.data);
  let isClosed = false;
  let releaseLock: (() => void) | undefined;

  return {
    postMessage(message) {
      if (!isClosed) channel.postMessage(message);
    },
    requestLeadership(onElected) {
      void navigator.locks.request(name, async () => {
        if (isClosed) return;
        onElected();
        await new Promise<void>((resolve) => (releaseLock = resolve));
      });
    },
    close() {
      isClosed = true;
      releaseLock?.();
      channel.close();
    },
  };
}
