import type { Entity } from '@pawmanac/core/entities/entity';
import { getRowKey } from '@pawmanac/core/sync/protocol';

export type TimelineEntry = Entity<'record' | 'completion' | 'feedLog'>;

/** Values of the timeline's type filter, beside the ids of record types. */
export const CARE_KINDS = ['feedLog', 'medicine', 'reminder'] as const;

export function isCareKind(typeId: string | undefined): boolean {
  return CARE_KINDS.some((kind) => kind === typeId);
}

export function getCareKind(entry: Entity<'completion' | 'feedLog'>): (typeof CARE_KINDS)[number] {
  if (entry.type === 'feedLog') return 'feedLog';
  return entry.taskType === 'medicine' ? 'medicine' : 'reminder';
}

export function getEntryKey({ space, id }: TimelineEntry): string {
  return getRowKey(space, id);
}
