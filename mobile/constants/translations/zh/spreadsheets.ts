import type { spreadsheets as english } from '../en/spreadsheets';

export const spreadsheets: typeof english = {};
