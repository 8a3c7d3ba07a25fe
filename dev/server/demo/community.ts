import type { DemoHousehold } from './household';

export async function seedCommunity(_household: DemoHousehold): Promise<void> {}
