import type { Entity } from '../entities/entity';
import { buildExpenseCreate, type NamedPet } from '../expenses/writes';
import { toHundredths } from '../money/amount';
import type { Write } from '../sync/protocol';
import { buildCreate, buildDelete, buildEdit } from '../sync/writes';
import type { Purchase } from './forms';
import { calculatePricePerKg, toDecimalPrice } from './prices';

interface PurchaseContext {
  /** The instant of the stock movement. */
  at: string;
  currency: string;
  pets: readonly NamedPet[];
  createId: () => string;
}

/** Adds to stock, sets the price from the amount paid, and optionally records the expense. */
export function buildPurchaseWrites(
  ingredient: Entity<'ingredient'>,
  { grams, amount, addsExpense, petIds, date }: Purchase,
  { at, currency, pets, createId }: PurchaseContext,
): { writes: Write[]; undoWrites: Write[] } {
  const { space } = ingredient;
  const movement = { type: 'stockMovement', space, id: createId() } as const;
  const writes = [buildCreate(movement, { ingredientId: ingredient.id, at, kind: 'purchase', grams })];
  const undoWrites = [buildDelete(movement)];
  if (amount === null) return { writes, undoWrites };

  const price = { pricePerKg: toDecimalPrice(calculatePricePerKg(Number(amount), grams)), currency };
  const previousPrice = { pricePerKg: ingredient.pricePerKg, currency: ingredient.currency };
  writes.push(buildEdit(ingredient, price));
  undoWrites.push(buildEdit({ ...ingredient, ...price }, previousPrice));
  if (!addsExpense) return { writes, undoWrites };

  const expenseId = createId();
  writes.push(
    buildExpenseCreate({
      id: expenseId,
      userId: space,
      hundredths: toHundredths(amount),
      currency,
      date,
      category: 'ingredients',
      note: ingredient.name,
      pets: pets.filter(({ id }) => petIds.includes(id)),
    }),
  );
  undoWrites.push(buildDelete({ type: 'expense', space, id: expenseId }));
  return { writes, undoWrites };
}
