import { randomUUID } from 'node:crypto';
import type { CareState } from '@pawmanac/core/care/careState';
import { groupBy } from '@pawmanac/core/collections';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { ENTITY_DEFINITIONS } from '@pawmanac/core/entities/schemas';

const PET_ID = randomUUID();
const MEDICINE_FIELDS = {
  name: 'Insulin',
  dose: '2 units',
  timeZone: 'UTC',
  startDate: '2027-01-01',
  times: ['08:00'],
};

/** Epoch milliseconds of `YYYY-MM-DD HH:mm` in UTC. */
export const parseUtc = (text: string) => Date.parse(`${text.replace(' ', 'T')}:00Z`);
export const formatUtc = (instant: number | string) =>
  new Date(instant).toISOString().slice(0, 16).replace('T', ' ');
export const toIsoInstant = (text: string) => new Date(parseUtc(text)).toISOString();

export function buildEntity(type, { id = randomUUID(), space = PET_ID, ...fields }) {
  const data = ENTITY_DEFINITIONS[type].schema.parse(fields);
  return { ...data, type, id, space, authorId: 'author', createdAt: 0, updatedAt: 0 };
}

export function buildPet(fields = {}, id = PET_ID) {
  return buildEntity('pet', { id, space: id, name: 'Miso', species: 'cat', ...fields });
}

export function buildMedicine(fields = {}) {
  return buildEntity('medicine', { ...MEDICINE_FIELDS, ...fields });
}

export function buildReminder(fireAt: string, fields = {}) {
  return buildEntity('reminder', { title: 'Brush', fireAt: toIsoInstant(fireAt), ...fields });
}

export function buildItem(fields = {}) {
  return buildEntity('item', { space: 'user', name: 'Kibble', ...fields });
}

export function buildCompletion(task, dueAt: string | null, { at = dueAt, ...fields } = {}) {
  return buildEntity('completion', {
    space: task.space,
    taskType: task.type,
    taskId: task.id,
    dueAt: dueAt && toIsoInstant(dueAt),
    at: toIsoInstant(at),
    ...fields,
  });
}

export function buildCareState(tasks, { completions = [], ...overrides } = {}): CareState {
  const completionsBySpace = groupBy([...completions].sort(compareNewestFirst), ({ space }) => space);
  return {
    tasks,
    pets: [buildPet()],
    completions: Object.fromEntries([...completionsBySpace].map(([space, batch]) => [space, [batch]])),
    snoozes: [],
    mutes: [],
    timeZone: 'UTC',
    ...overrides,
  };
}

export function buildCareWrite(type: string, space: string, set: object) {
  return { type, space, row: randomUUID(), set };
}

export function buildMedicineWrite(petId: string, fields = {}) {
  return buildCareWrite('medicine', petId, { ...MEDICINE_FIELDS, ...fields });
}
