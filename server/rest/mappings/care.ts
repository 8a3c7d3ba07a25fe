import type { RestMappings } from '../mapping';

export const careMappings: RestMappings = {};
