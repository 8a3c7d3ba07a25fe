import type { DemoHousehold } from './household';

export async function seedKitchen(_household: DemoHousehold): Promise<void> {}
