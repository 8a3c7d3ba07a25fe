import type { Logger } from 'pino';
import type { Database } from './db/stores';
import type { Mailer } from './mail/mailer';
import type { BlobStore } from './media/blobStore';
import type { ChangeBus } from './sync/changeBus';

/** The outside parts of the server, handed in by an entry point. */
export interface ServerContext {
  database: Database;
  blobs: BlobStore;
  mailer: Mailer;
  changes: ChangeBus;
  logger: Logger;
  /** Epoch milliseconds. */
  getTime: () => number;
  options: {
    /** The exported browser build; without it only the API is served. */
    webDirectory?: string;
    /** The value of Express's `trust proxy` setting. */
    trustProxy?: string | number;
    publicUrl?: string;
    operatorEmails?: readonly string[];
    /** Per user; defaults to `LIMITS.requestsPerUserPerMinute`. */
    requestsPerMinute?: number;
  };
}
