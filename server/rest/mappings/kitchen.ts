import { randomUUID } from 'node:crypto';
import { toEntity, type Entity } from '@pawmanac/core/entities/entity';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { buildIngredientRemoval } from '@pawmanac/core/kitchen/ingredients';
import { kitchenDefinitions, stockField } from '@pawmanac/core/kitchen/schemas';
import { calculateStock, getNextEventTime, type StockEvent } from '@pawmanac/core/kitchen/stock';
import { buildCreate } from '@pawmanac/core/sync/writes';
import type { RestMappings, RestScope } from '../mapping';

async function listOwnEntities<Type extends EntityType>(
  { stores, user }: RestScope,
  type: Type,
): Promise<Entity<Type>[]> {
  return (await stores.rows.listLiveRows({ spaceIds: [user.id], type })).map(toEntity<Type>);
}

async function listStockEvents(scope: RestScope): Promise<StockEvent[]> {
  return [...(await listOwnEntities(scope, 'stockMovement')), ...(await listOwnEntities(scope, 'batch'))];
}

export const kitchenMappings: RestMappings = {
  /** `stockG` is read from the stock events, and writing it records a count. */
  ingredient: {
    async readFields(rows, scope) {
      const stock = calculateStock(await listStockEvents(scope));
      return rows.map(({ id }) => ({ stockG: stock.get(id) ?? 0 }));
    },
    async splitBody({ stockG, ...fields }, { space, id }, scope) {
      if (stockG === undefined) return { fields, writes: [] };
      const grams = parseInput(stockField, stockG, 'stockG');
      const events = await listStockEvents(scope);
      if (grams === (calculateStock(events).get(id) ?? 0)) return { fields, writes: [] };
      const count = buildCreate(
        { type: 'stockMovement', space, id: randomUUID() },
        { ingredientId: id, at: getNextEventTime(events, scope.now), kind: 'count', grams },
      );
      return { fields, writes: [count] };
    },
    async buildDeleteWrite(row, scope) {
      return buildIngredientRemoval(toEntity<'ingredient'>(row), await listOwnEntities(scope, 'recipe'))
        .write;
    },
    isUnlisted: ({ data }) => data.archived === true,
  },
  recipe: {
    /** A line's `ordinal` only serves merging. */
    readFields: (rows) =>
      rows.map((row) => ({
        lines: toEntity<'recipe'>(row).lines.map(({ ingredientId, grams }) => ({ ingredientId, grams })),
      })),
    async splitBody(fields, { current }, scope) {
      const lines = parseInput(kitchenDefinitions.recipe.schema.shape.lines, fields.lines, 'lines');
      const currentLines = current ? toEntity<'recipe'>(current).lines : [];
      const knownIds = new Set([
        ...(await listOwnEntities(scope, 'ingredient')).map(({ id }) => id),
        ...currentLines.map(({ ingredientId }) => ingredientId),
      ]);
      const unknownLine = lines.find(({ ingredientId }) => !knownIds.has(ingredientId));
      if (unknownLine)
        throw new AppError('invalid', `lines: no ingredient has id ${unknownLine.ingredientId}`);
      return { fields: 'lines' in fields ? { ...fields, lines } : fields, writes: [] };
    },
  },
};
