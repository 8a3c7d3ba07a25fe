import { parseInput } from '@pawmanac/core/entities/validate';
import type { Request } from 'express';
import { z } from 'zod';

export const PAGE_SIZE = 50;

export interface PageRange {
  offset: number;
  limit: number;
}

interface Page<Item> {
  items: Item[];
  pageNumber: number;
  hasNextPage: boolean;
}

export const positiveIntegerField = z.coerce.number().int().positive();

/** Reads the page that the request's `page` parameter names. */
export async function readRequestedPage<Item>(
  request: Request,
  listItems: (range: PageRange) => Item[] | Promise<Item[]>,
): Promise<Page<Item>> {
  const pageNumber = parseInput(positiveIntegerField.default(1), request.query.page, 'page');
  const items = await listItems({ offset: (pageNumber - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 });
  return { items: items.slice(0, PAGE_SIZE), pageNumber, hasNextPage: items.length > PAGE_SIZE };
}
