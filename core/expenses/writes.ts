import type { EntityData } from '../entities/schemas';
import { toDecimalAmount } from '../money/amount';
import type { Write } from '../sync/protocol';
import { buildCreate } from '../sync/writes';

export interface NamedPet {
  id: string;
  name: string;
}

interface NewExpense {
  id: string;
  userId: string;
  hundredths: number;
  currency: string;
  date: string;
  category: string;
  note: string;
  pets: readonly NamedPet[];
}

export function toPetFields(pets: readonly NamedPet[]): Pick<EntityData<'expense'>, 'petIds' | 'petNames'> {
  return {
    petIds: pets.map(({ id }) => id),
    petNames: Object.fromEntries(pets.map(({ id, name }) => [id, name])),
  };
}

export function buildExpenseCreate({ id, userId, hundredths, pets, ...fields }: NewExpense): Write {
  return buildCreate(
    { type: 'expense', space: userId, id },
    { ...fields, amount: toDecimalAmount(hundredths), ...toPetFields(pets) },
  );
}
