import { toCalendarDate, toWallTime } from '../dates/calendarDate';
import type { Entity } from '../entities/entity';
import { normalizeCategory } from '../expenses/categories';
import { deriveId } from '../ids';
import type { ListType } from './columns';
import type { ImportContext, ImportEntry } from './model';

/** Coarse enough to survive an export in other units. */
const MEASURE_DIGITS = 6;

function listIdentifyingValues({ type, data }: ImportEntry, defaultCurrency: string): unknown[] {
  switch (type) {
    case 'expense':
      return [
        data.date,
        data.amount,
        data.currency ?? defaultCurrency,
        normalizeCategory(data.category),
        [...data.petIds].sort(),
        data.note.split(/\s+/),
      ];
    case 'measurement':
      return [
        data.date,
        data.time,
        [data.weightKg, data.lengthCm, data.widthCm, data.shoulderCm].map((value) =>
          value?.toPrecision(MEASURE_DIGITS),
        ),
      ];
    case 'record': {
      const { kind, consistency, color } = data.excretion ?? {};
      return [
        data.typeId,
        toCalendarDate(data.at),
        toWallTime(data.at),
        data.value,
        data.diastolic,
        [kind, consistency, color],
        data.text.split(/\s+/),
      ];
    }
  }
}

/**
 * Pairs a file's entries with entities already in the diary, one to one, so that two identical rows in one
 * file are both kept. An imported row's id derives from its content, so it is recognized even after an edit.
 */
export class DuplicateIndex {
  private readonly context: ImportContext;
  private readonly defaultCurrency: string;
  private readonly unpairedIdsByFingerprint = new Map<string, Set<string>>();
  private readonly nextOrdinalByFingerprint = new Map<string, number>();

  constructor(context: ImportContext, defaultCurrency: string) {
    this.context = context;
    this.defaultCurrency = defaultCurrency;
  }

  addExistingEntity(entity: Entity<ListType>): void {
    const fingerprint = this.createFingerprint({
      type: entity.type,
      space: entity.space,
      data: entity,
    } as ImportEntry);
    const ids = this.unpairedIdsByFingerprint.get(fingerprint) ?? new Set();
    this.unpairedIdsByFingerprint.set(fingerprint, ids.add(entity.id));
  }

  /** The id to create `entry` under, or undefined if the diary already has it. */
  allocateId(entry: ImportEntry): string | undefined {
    const fingerprint = this.createFingerprint(entry);
    const unpairedIds = this.unpairedIdsByFingerprint.get(fingerprint) ?? new Set();
    const { id, ordinal, isLive } = this.findNextId(entry.space, fingerprint);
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
  private findNextId(space: string, fingerprint: string): { id: string; ordinal: number; isLive: boolean } {
    for (let ordinal = this.nextOrdinalByFingerprint.get(fingerprint) ?? 0; ; ordinal++) {
      const id = deriveId('import', this.context.userId, fingerprint, ordinal);
      const row = this.context.findRow(space, id);
      if (!row?.data.deleted && !row?.data.purged) return { id, ordinal, isLive: row !== undefined };
    }
  }

  private createFingerprint(entry: ImportEntry): string {
    return JSON.stringify([entry.type, entry.space, ...listIdentifyingValues(entry, this.defaultCurrency)]);
  }
}
