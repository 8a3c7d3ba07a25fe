import { toEntity } from '@pawmanac/core/entities/entity';
import { sortPets } from '@pawmanac/core/pets/order';
import { BUILT_IN_TYPES } from '@pawmanac/core/records/builtInTypes';
import type { RestMappings } from '../mapping';

export const diaryMappings: RestMappings = {
  pet: {
    async readFields(rows, { stores, user, spaceIds }) {
      const members = await stores.spaces.listMembers(rows.map(({ id }) => id));
      const orders = (await stores.rows.findRows([user.id], spaceIds))
        .filter(({ type }) => type === 'petOrder')
        .map(toEntity<'petOrder'>);
      const pets = (await stores.rows.findRootRows(spaceIds))
        .filter(({ type }) => type === 'pet')
        .map(toEntity<'pet'>);
      const sortedIds = sortPets(pets, orders).map(({ id }) => id);
      return rows.map(({ id }) => ({
        ownerId: members.find(({ petId, role, leftAt }) => petId === id && role === 'owner' && !leftAt)
          ?.userId,
        sortIndex: orders.find((order) => order.id === id)?.sortIndex ?? sortedIds.indexOf(id),
      }));
    },
    splitBody({ sortIndex, ...fields }, { id }, { user }) {
      const clearsDeathDate = fields.status !== undefined && fields.status !== 'deceased';
      return {
        fields: clearsDeathDate ? { ...fields, deathDate: null } : fields,
        writes:
          sortIndex === undefined ? [] : [{ type: 'petOrder', space: user.id, row: id, set: { sortIndex } }],
      };
    },
  },
  recordType: {
    fixedResources: BUILT_IN_TYPES.map(({ id, name, units }) => ({
      id,
      ownerId: null,
      name,
      hasValue: units.length > 0,
      unit: units[0] ?? null,
      builtIn: true,
    })),
    readFields: (rows) => rows.map(() => ({ builtIn: false })),
  },
};
