import { groupBy } from '../collections';
import type { Entity } from '../entities/entity';
import type { Occurrence } from './occurrences';

export type Completion = Entity<'completion'>;

/** Completions in immutable batches, such as months. Each batch is indexed once. */
export type CompletionBatches = readonly (readonly Completion[])[];

const indexByBatch = new WeakMap<readonly Completion[], Map<number | null, Completion[]>>();

function getDueTimeIndex(batch: readonly Completion[]): Map<number | null, Completion[]> {
  let index = indexByBatch.get(batch);
  if (!index) {
    index = groupBy(batch, ({ dueAt }) => (dueAt === null ? null : Date.parse(dueAt)));
    indexByBatch.set(batch, index);
  }
  return index;
}

/** Every answer to one occurrence of the task. Two carers who were offline leave two. */
export function findCompletions(
  batches: CompletionBatches,
  taskId: string,
  { aliases }: Occurrence,
): Completion[] {
  const completions: Completion[] = [];
  for (const batch of batches) {
    const index = getDueTimeIndex(batch);
    for (const dueAt of aliases) {
      const candidates = index.get(dueAt);
      if (candidates) completions.push(...candidates.filter((completion) => completion.taskId === taskId));
    }
  }
  return completions;
}
