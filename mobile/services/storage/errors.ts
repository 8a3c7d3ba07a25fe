/** The device's database is full or failing, and the change was not applied. */
export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super('the device database refused a write', { cause });
  }
}

/** The database has a format version that only a newer app knows. It was not changed. */
export class NewerStorageError extends Error {
  constructor(supportedVersion: number) {
    super(`the device database is newer than format version ${supportedVersion}`);
  }
}
