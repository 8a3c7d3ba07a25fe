import { toEntity, type Entity } from '@pawmanac/core/entities/entity';
import { parseInput } from '@pawmanac/core/entities/validate';
import { sortPets } from '@pawmanac/core/pets/order';
import { CHRONOLOGICAL_FIELDS, petDefinitions } from '@pawmanac/core/pets/schemas';
import type { RowData, Write } from '@pawmanac/core/sync/protocol';
import { buildCreate, diffFields } from '@pawmanac/core/sync/writes';
import { assertNoViolation, type RestMappings, type RestScope } from '../mapping';

/** The write path refuses future dates, so they are not checked here. */
const MAX_DATE = '9999-12-31';

interface PetOrder {
  sortedPets: Entity<'pet'>[];
  savedIndexByPetId: Map<string, number>;
}

async function loadPetOrder({ stores, user, spaceIds }: RestScope): Promise<PetOrder> {
  const orders = (await stores.rows.findRows([user.id], spaceIds))
    .filter(({ type }) => type === 'petOrder')
    .map(toEntity<'petOrder'>);
  const pets = (await stores.rows.findRootRows(spaceIds))
    .filter(({ type }) => type === 'pet')
    .map(toEntity<'pet'>);
  return {
    sortedPets: sortPets(pets, orders),
    savedIndexByPetId: new Map(orders.map(({ id, sortIndex }) => [id, sortIndex])),
  };
}

/** A pet without a saved index takes the one after the previous pet's, skipping `reservedIndex`. */
function mapSortIndexes(
  { sortedPets, savedIndexByPetId }: PetOrder,
  reservedIndex?: number,
): Map<string, number> {
  const indexByPetId = new Map<string, number>();
  let nextIndex = 0;
  for (const { id } of sortedPets) {
    const sortIndex = savedIndexByPetId.get(id) ?? (nextIndex === reservedIndex ? nextIndex + 1 : nextIndex);
    indexByPetId.set(id, sortIndex);
    nextIndex = sortIndex + 1;
  }
  return indexByPetId;
}

/** Also saves an index for each pet without one, which would otherwise sort after `petId`. */
async function buildOrderWrites(scope: RestScope, petId: string, input: unknown): Promise<Write[]> {
  const newIndex = parseInput(petDefinitions.petOrder.schema.shape.sortIndex, input, 'sortIndex');
  const { sortedPets, savedIndexByPetId } = await loadPetOrder(scope);
  const otherPets = sortedPets.filter(({ id }) => id !== petId);
  const indexByPetId = mapSortIndexes({ sortedPets: otherPets, savedIndexByPetId }, newIndex);
  return [...indexByPetId.set(petId, newIndex)]
    .filter(([id, sortIndex]) => savedIndexByPetId.get(id) !== sortIndex)
    .map(([id, sortIndex]) => buildCreate({ type: 'petOrder', space: scope.user.id, id }, { sortIndex }));
}

/** The write path compares only the dates of one mutation, not those that the pet already has. */
function assertDatesInOrder(current: RowData, fields: RowData): void {
  const changes = diffFields('pet', current, fields);
  if (!CHRONOLOGICAL_FIELDS.some((field) => changes[field])) return;
  const pet = parseInput(petDefinitions.pet.schema, { ...current, ...changes });
  assertNoViolation(petDefinitions.pet.checkRules?.(pet, { today: MAX_DATE }) ?? []);
}

export const petMappings: RestMappings = {
  pet: {
    async readFields(rows, scope) {
      const members = await scope.stores.spaces.listMembers(rows.map(({ id }) => id));
      const indexByPetId = mapSortIndexes(await loadPetOrder(scope));
      return rows.map(({ id }) => ({
        ownerId: members.find(({ petId, role, leftAt }) => petId === id && role === 'owner' && !leftAt)
          ?.userId,
        sortIndex: indexByPetId.get(id),
      }));
    },
    async splitBody({ sortIndex, ...body }, { id, current }, scope) {
      const fields = { ...body };
      if (body.status !== undefined && body.status !== 'deceased') fields.deathDate = null;
      if (body.neutered === false) fields.neuterDate = null;
      if (current) assertDatesInOrder(current.data, fields);
      return { fields, writes: sortIndex === undefined ? [] : await buildOrderWrites(scope, id, sortIndex) };
    },
  },
};
