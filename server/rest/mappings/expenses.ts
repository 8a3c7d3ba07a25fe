import { toEntity } from '@pawmanac/core/entities/entity';
import { parseInput } from '@pawmanac/core/entities/validate';
import { expenseDefinitions } from '@pawmanac/core/expenses/schemas';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { assertPetVisible, type RestMappings, type RestScope } from '../mapping';

/** A pet that `current` already includes may have been deleted since; it keeps its stored name. */
async function loadPetNames(
  scope: RestScope,
  input: unknown,
  current: SyncRow | undefined,
): Promise<Record<string, string>> {
  const petIds = parseInput(expenseDefinitions.expense.schema.shape.petIds, input, 'petIds');
  const stored = current && toEntity<'expense'>(current);
  for (const petId of petIds) if (!stored?.petIds.includes(petId)) assertPetVisible(scope, petId);
  const petRows = await scope.stores.rows.findRootRows(scope.spaceIds);
  const pets = petRows.filter(({ type }) => type === 'pet').map(toEntity<'pet'>);
  return Object.fromEntries(
    petIds.flatMap((petId) => {
      const name = pets.find(({ id }) => id === petId)?.name ?? stored?.petNames[petId];
      return name ? [[petId, name]] : [];
    }),
  );
}

async function loadUserCurrency({ stores, user }: RestScope): Promise<string | null> {
  const [settings] = await stores.rows.findRows([user.id], [user.id]);
  return (settings && toEntity<'settings'>(settings).currency) ?? null;
}

export const expenseMappings: RestMappings = {
  expense: {
    projectedType: 'expensePortion',
    readFields: (rows) =>
      rows.map(({ type, space }) => (type === 'expensePortion' ? { petIds: [space] } : {})),
    async splitBody(body, { current }, scope) {
      const fields = { ...body };
      if (body.petIds !== undefined) fields.petNames = await loadPetNames(scope, body.petIds, current);
      if (!current) fields.currency ??= await loadUserCurrency(scope);
      return { fields, writes: [] };
    },
  },
};
