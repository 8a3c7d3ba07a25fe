import { createSerialExecutor } from '@pawmanac/core/async';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import {
  AFTER_ALL_MONTHS,
  type DeviceStorage,
  type StorageChange,
  type SyncCheckpoint,
  type Upload,
} from '@/services/storage/contract';
import { StorageWriteError } from '@/services/storage/errors';
import { diaryChanged, historyLoaded } from '../actions';
import type { DiaryStore } from '../store';
import { Replica } from './replica';

const FIRST_HISTORY_CHUNK_ROWS = 250;
const MAX_HISTORY_CHUNK_ROWS = 4000;

/** Keeps the device's database and the Redux store in step: a change is on disk before it is shown. */
export class LocalDiary {
  readonly replica: Replica;
  checkpoint: SyncCheckpoint | undefined;
  uploads: readonly Upload[] = [];
  private readonly store: DiaryStore;
  private readonly storage: DeviceStorage;
  private readonly onCommit: (change: StorageChange) => void;
  private readonly runSerially = createSerialExecutor();
  private historyLoad: Promise<void> | undefined;

  constructor(store: DiaryStore, storage: DeviceStorage, onCommit: (change: StorageChange) => void) {
    this.replica = new Replica(store.getState().account.user.id);
    this.store = store;
    this.storage = storage;
    this.onCommit = onCommit;
  }

  /** Loads what Home needs. */
  loadStartupData(): Promise<void> {
    return this.runSerially(async () => {
      const { rows, queue, uploads, checkpoint } = await this.storage.readStartupData();
      this.publishChange({ rows, putEntries: queue, putUploads: uploads, checkpoint });
    });
  }

  /** Loads the writes of an instance that closed after committing them and before announcing them. */
  reloadQueue(): Promise<void> {
    return this.runSerially(async () => {
      const { queue, uploads } = await this.storage.readStartupData();
      this.publishChange({ putEntries: queue, putUploads: uploads });
    });
  }

  /** Resolves once every stored row is in `replica`. Only the first call reads them. */
  loadHistory(): Promise<void> {
    this.historyLoad ??= this.loadHistoryChunks();
    return this.historyLoad;
  }

  getCursor(): string {
    return this.checkpoint?.cursor ?? '';
  }

  /** `buildChange` runs after all earlier commits. Await `loadHistory` before committing `rows`. */
  commitChange(buildChange: () => StorageChange): Promise<void> {
    return this.runSerially(async () => {
      const change = buildChange();
      const replacedRows = change.rows?.flatMap((row) => this.replica.findServerRow(row) ?? []);
      await this.storage.commit({ ...change, replacedRows }).catch((cause: unknown) => {
        throw new StorageWriteError(cause);
      });
      this.publishChange(change);
      this.onCommit(change);
    });
  }

  /** Does nothing before the first pull. */
  updateCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void> {
    return this.commitChange(() => ({ checkpoint: this.checkpoint && { ...this.checkpoint, ...changes } }));
  }

  /** Shows a change that another instance of the app has committed. */
  receiveChange(change: StorageChange): Promise<void> {
    return this.runSerially(async () => this.publishChange(change));
  }

  /** Newest first. Chunks double, so that recent entries show early and renders stay few. */
  private async loadHistoryChunks(): Promise<void> {
    let month: string | undefined = AFTER_ALL_MONTHS;
    let chunkSize = FIRST_HISTORY_CHUNK_ROWS;
    while (month !== undefined) {
      month = await this.loadHistoryChunk(month, chunkSize);
      chunkSize = Math.min(chunkSize * 2, MAX_HISTORY_CHUNK_ROWS);
    }
    this.store.dispatch(historyLoaded());
  }

  /** Returns the oldest month loaded, or undefined at the end of the history. */
  private loadHistoryChunk(beforeMonth: string, minRowCount: number): Promise<string | undefined> {
    return this.runSerially(async () => {
      let rows: SyncRow[] = [];
      let month: string | undefined = beforeMonth;
      while (month !== undefined && rows.length < minRowCount) {
        const stored = await this.storage.readMonthBefore(month);
        rows = rows.concat(stored?.rows ?? []);
        month = stored?.month;
      }
      this.publishChange({ rows: rows.filter((row) => !this.replica.findServerRow(row)) });
      return month;
    });
  }

  private publishChange(change: StorageChange): void {
    const { putUploads = [], deleteUploadKeys = [], checkpoint } = change;
    const replacedKeys = new Set([...deleteUploadKeys, ...putUploads.map(({ key }) => key)]);
    if (replacedKeys.size > 0)
      this.uploads = [...this.uploads.filter(({ key }) => !replacedKeys.has(key)), ...putUploads];
    this.checkpoint = checkpoint ?? this.checkpoint;
    const bucketChanges = this.replica.applyChange(change);
    const { pending, refusals } = this.replica;
    this.store.dispatch(
      diaryChanged({ bucketChanges, pending, refusals, uploads: this.uploads, checkpoint }),
    );
  }
}
