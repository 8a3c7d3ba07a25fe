import type { DemoHousehold } from './household';

export async function seedCare(_household: DemoHousehold): Promise<void> {}
