import type { DemoHousehold } from './household';

export async function seedHealth(_household: DemoHousehold): Promise<void> {}
