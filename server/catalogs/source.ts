import { readFile } from 'node:fs/promises';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import Papa from 'papaparse';
import { resolveServerPath } from '../paths';

export interface CatalogSource {
  table: PgTable & { id: PgColumn };
  /** Whether devices download the whole catalogue from `GET /<name>` and keep it for offline use. */
  isKeptOnDevice: boolean;
  /** The shipped items, as input for the catalogue's schema. */
  readSeedItems?(): Promise<unknown[]>;
}

export async function readDataFile(fileName: string): Promise<Record<string, string>[]> {
  const csv = await readFile(resolveServerPath(`data/${fileName}`), 'utf8');
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

/** In the shipped tables an empty cell means unknown, never zero. */
export function parseNumberCell(cell: string | undefined): number | null {
  return cell ? Number(cell) : null;
}
