/** Coordinates the running instances of the app that share one account's database. */
export interface InstanceChannel<Message> {
  postMessage(message: Message): void;
  /** Calls `onElected` once this instance is the only one that may sync and alert. */
  requestLeadership(onElected: () => void): void;
  close(): void;
}

export type OpenInstanceChannel = <Message>(
  userId: string,
  onMessage: (message: Message) => void,
) => InstanceChannel<Message>;
