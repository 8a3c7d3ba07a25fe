import type { CatalogName } from '@pawmanac/core/catalogs/schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Partial<Record<CatalogName, unknown[]>> = {};

export const catalogSlice = createSlice({
  name: 'catalogs',
  initialState,
  reducers: {
    catalogLoaded(state, { payload }: PayloadAction<{ name: CatalogName; items: unknown[] }>) {
      state[payload.name] = payload.items;
    },
  },
});

export const { catalogLoaded } = catalogSlice.actions;
