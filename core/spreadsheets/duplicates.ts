import type { Entity } from '../entities/entity';
import { deriveId } from '../ids';
import { getList } from './lists/registry';
import type { ImportContext, ImportEntry, ImportOptions, ListType } from './model';

/**
 * Pairs a file's entries with entities already in the diary, one to one, so that two identical rows in one
 * file are both kept. An imported row's id derives from its content, so it is recognized even after an edit.
 */
export class DuplicateIndex {
  private readonly context: ImportContext;
  private readonly options: ImportOptions;
  private readonly unpairedIdsByFingerprint = new Map<string, Set<string>>();
  private readonly nextOrdinalByFingerprint = new Map<string, number>();
  private readonly tieBreakKeys = new Set<string>();

  constructor(context: ImportContext, options: ImportOptions) {
    this.context = context;
    this.options = options;
  }

  addExistingEntity(entity: Entity<ListType>): void {
    const entry = { type: entity.type, space: entity.space, data: entity } as ImportEntry;
    const fingerprint = this.createFingerprint(entry);
    const ids = this.unpairedIdsByFingerprint.get(fingerprint) ?? new Set();
    this.unpairedIdsByFingerprint.set(fingerprint, ids.add(entity.id));
    const tieBreakKey = this.createTieBreakKey(entry);
    if (tieBreakKey) this.tieBreakKeys.add(tieBreakKey);
  }

  /** False if no entity has the tie-break values of `entry`. Such entries must be allocated after the others. */
  hasPriority(entry: ImportEntry): boolean {
    const tieBreakKey = this.createTieBreakKey(entry);
    return tieBreakKey === undefined || this.tieBreakKeys.has(tieBreakKey);
  }

  /** The id to create `entry` under, or undefined if the diary already has it. */
  allocateId(entry: ImportEntry): string | undefined {
    const fingerprint = this.createFingerprint(entry);
    const unpairedIds = this.unpairedIdsByFingerprint.get(fingerprint) ?? new Set();
    const { id, ordinal, isLive } = this.findNextId(entry, fingerprint);
    const [equalEntityId] = unpairedIds;
    if (!isLive && equalEntityId) {
      unpairedIds.delete(equalEntityId);
      return undefined;
    }
    unpairedIds.delete(id);
    this.nextOrdinalByFingerprint.set(fingerprint, ordinal + 1);
    return isLive ? undefined : id;
  }

  /** Skips the ids of deleted rows, because a purged id can never be written again. */
  private findNextId(
    { type, space }: ImportEntry,
    fingerprint: string,
  ): { id: string; ordinal: number; isLive: boolean } {
    // A pet's id is its random space id: the device keeps no row of a removed space to rule a derived id out.
    if (type === 'pet') return { id: space, ordinal: 0, isLive: false };
    for (let ordinal = this.nextOrdinalByFingerprint.get(fingerprint) ?? 0; ; ordinal++) {
      const id = deriveId('import', this.context.userId, fingerprint, ordinal);
      const row = this.context.findRow(space, id);
      if (!row?.data.deleted && !row?.data.purged) return { id, ordinal, isLive: row !== undefined };
    }
  }

  private createFingerprint({ type, space, data }: ImportEntry): string {
    const values = getList(type).listIdentifyingValues(data, this.options);
    return JSON.stringify([type, type === 'pet' ? null : space, ...values]);
  }

  private createTieBreakKey(entry: ImportEntry): string | undefined {
    const values = getList(entry.type).listTieBreakValues?.(entry.data);
    return values && this.createFingerprint(entry) + JSON.stringify(values);
  }
}
