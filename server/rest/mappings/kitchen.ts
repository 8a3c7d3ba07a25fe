import type { RestMappings } from '../mapping';

export const kitchenMappings: RestMappings = {};
