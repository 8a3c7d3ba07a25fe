import type { DemoHousehold } from './household';

export async function seedExpenses(_household: DemoHousehold): Promise<void> {}
