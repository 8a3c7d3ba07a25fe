import type { health as english } from '../en/health';

export const health: typeof english = {};
