import type { EntityPolicies } from '../entities/policy';
import type { RowData } from '../sync/protocol';

function isOwnerOnlyChange(before: RowData, after: RowData): boolean {
  // deathDate is set exactly when the status is deceased, so it covers setting and clearing that status.
  return Boolean(before.deleted) !== Boolean(after.deleted) || before.deathDate !== after.deathDate;
}

export const petPolicies = {
  pet: {
    spaceKind: 'pet',
    writer: 'member',
    isOwnerOnlyChange,
    linkedFields: [
      ['status', 'deathDate'],
      ['neutered', 'neuterDate'],
    ],
    mediaFields: ['photoKey'],
    restPath: 'pets',
  },
  /** One user's position for one pet; the row id is the pet's id. */
  petOrder: { spaceKind: 'user', writer: 'author' },
} satisfies EntityPolicies;
