import { listUnique } from '@pawmanac/core/collections';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { mergeMutation } from '@pawmanac/core/sync/merge';
import type { QueueEntry, Refusal } from '@pawmanac/core/sync/queue';
import { formatCalendarDate, formatInstant, formatNumber, joinDetails } from '../format';

type ChangeKind = 'created' | 'createdPet' | 'edited' | 'deleted';

const MAX_DESCRIBED_ENTRIES = 20;
/** The fields that hold what a user typed, in reading order. Ids and option codes are left out. */
const TYPED_TEXT_FIELDS = [
  'name',
  'title',
  'food',
  'dose',
  'amount',
  'currency',
  'breed',
  'chipNo',
  'allergies',
  'vetContact',
  'text',
  'note',
];

function getChangeKind({ mutation, isCreate }: QueueEntry): ChangeKind {
  if (isCreate) return mutation.type === 'pet' ? 'createdPet' : 'created';
  return mutation.set.deleted ? 'deleted' : 'edited';
}

function formatFigure(value: unknown): string | undefined {
  if (typeof value === 'number') return formatNumber(value, 6);
  if (typeof value !== 'string') return undefined;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return formatCalendarDate(value);
  return /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value) ? formatInstant(value, 'dateTime') : undefined;
}

function describeFields({ mutation: { set } }: QueueEntry): string {
  const figures = Object.entries(set)
    .filter(([field]) => !TYPED_TEXT_FIELDS.includes(field))
    .map(([, value]) => formatFigure(value));
  const parts = [...TYPED_TEXT_FIELDS.map((field) => set[field]), ...figures, set.unit];
  return joinDetails(parts.filter((part) => typeof part === 'string'));
}

/** What a refused write and its dependents held, so that the user can read or copy it. */
export function describeRefusal({ cause, entries }: Refusal): {
  kind: ChangeKind;
  content: string;
  mediaKeys: string[];
} {
  const described = entries.slice(0, MAX_DESCRIBED_ENTRIES);
  return {
    kind: getChangeKind(cause),
    content: described.map(describeFields).filter(Boolean).join('\n'),
    mediaKeys: listUnique(
      described.flatMap(({ mutation }) => listMediaKeys(mergeMutation(undefined, mutation, ''))),
    ),
  };
}
