import { toEntity } from '../entities/entity';
import { calculatePortion, toDecimalAmount, toHundredths } from '../money/amount';
import type { ProjectedRow, Projection } from '../sync/projection';
import type { SyncRow } from '../sync/protocol';

const PORTION_TYPE = 'expensePortion';

/** A portion must hold neither the expense's total nor any other pet's id or name. */
function listPortions(source: SyncRow): ProjectedRow[] {
  const { id, deleted, petIds, amount, currency, date, category, note, authorId } =
    toEntity<'expense'>(source);
  if (deleted) return [];
  return petIds.map((space, index) => {
    const portion = calculatePortion(toHundredths(amount), petIds.length, index);
    return {
      space,
      id,
      type: PORTION_TYPE,
      data: { amount: toDecimalAmount(portion), currency, date, category, note, authorId },
    };
  });
}

function erasePortion({ space, id, type, data }: SyncRow): ProjectedRow {
  return { space, id, type, data: { authorId: data.authorId, deleted: true } };
}

const writePortions: Projection = {
  sourceType: 'expense',
  listRelatedIds: ({ row }) => [row],
  projectRows(source, relatedRows) {
    const portions = listPortions(source);
    const stalePortions = relatedRows.filter(
      (row) =>
        row.type === PORTION_TYPE &&
        row.data.authorId === source.data.authorId &&
        !row.data.deleted &&
        !portions.some(({ space }) => space === row.space),
    );
    return [...portions, ...stalePortions.map(erasePortion)];
  },
};

export const expenseProjections: Projection[] = [writePortions];
