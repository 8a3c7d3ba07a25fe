import type { RestMappings } from '../mapping';

export const expenseMappings: RestMappings = {};
