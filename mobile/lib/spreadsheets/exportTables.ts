import { getExpiryDate } from '@pawmanac/core/care/items';
import { getReminderSchedule } from '@pawmanac/core/care/tasks';
import { writeTable, type CellValue } from '@pawmanac/core/csv/writeTable';
import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { Stock } from '@pawmanac/core/kitchen/stock';
import type { en } from '@/constants/translations/en';
import { describeOutcome } from '../care/completionDisplay';
import { describeSchedule } from '../care/display';
import { toCategoryOption } from '../care/itemDisplay';
import { i18n } from '../i18n';

/** For the lists that are only exported. Those that the import reads back are written by `core/`. */
export interface TableContext {
  currency: string;
  stock: Stock;
  /** Empty for the user's private space. */
  getPetLabel: (spaceId: string) => string;
  getAuthorName: (authorId: string) => string;
}

type ColumnKey = keyof typeof en.exportTables.columns;
type Column<Row> = readonly [key: ColumnKey, getCell: (row: Row) => CellValue];

function writeColumns<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): string {
  return writeTable(
    columns.map(([key]) => i18n.t(`exportTables.columns.${key}`)),
    rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  );
}

export function exportFeedLogs(feedLogs: readonly Entity<'feedLog'>[], context: TableContext): string {
  return writeColumns(feedLogs, [
    ['date', ({ at }) => toCalendarDate(at)],
    ['time', ({ at }) => toWallTime(at)],
    ['pet', ({ space }) => context.getPetLabel(space)],
    ['food', ({ food }) => food],
    ['fedGrams', ({ grams }) => grams],
    ['author', ({ authorId }) => context.getAuthorName(authorId)],
  ]);
}

export function exportCompletions(
  completions: readonly Entity<'completion'>[],
  context: TableContext,
): string {
  return writeColumns(completions, [
    ['date', ({ at }) => toCalendarDate(at)],
    ['time', ({ at }) => toWallTime(at)],
    ['pet', ({ space }) => context.getPetLabel(space)],
    ['title', ({ title }) => title],
    ['dose', ({ dose }) => dose],
    ['outcome', describeOutcome],
    ['dueAt', ({ dueAt }) => dueAt && `${toCalendarDate(dueAt)} ${toWallTime(dueAt)}`],
    ['author', ({ authorId }) => context.getAuthorName(authorId)],
  ]);
}

export function exportReminders(reminders: readonly Entity<'reminder'>[], context: TableContext): string {
  return writeColumns(reminders, [
    ['title', ({ title }) => title],
    ['pet', ({ space }) => context.getPetLabel(space)],
    ['startDate', (reminder) => getReminderSchedule(reminder).startDate],
    ['schedule', (reminder) => describeSchedule(getReminderSchedule(reminder))],
  ]);
}

export function exportItems(items: readonly Entity<'item'>[]): string {
  return writeColumns(items, [
    ['name', ({ name }) => name],
    ['category', ({ category }) => toCategoryOption(category).label],
    ['quantity', ({ qty }) => qty],
    ['unit', ({ unit }) => unit],
    ['openedAt', ({ openedAt }) => openedAt],
    ['expiryDate', getExpiryDate],
  ]);
}

export function exportIngredients(
  ingredients: readonly Entity<'ingredient'>[],
  context: TableContext,
): string {
  return writeColumns(ingredients, [
    ['name', ({ name }) => name],
    ['pricePerKg', ({ pricePerKg }) => pricePerKg],
    ['currency', ({ pricePerKg, currency }) => pricePerKg && (currency ?? context.currency)],
    ['stockG', ({ id }) => context.stock.get(id) ?? 0],
    ['kcalPer100g', ({ kcalPer100g }) => kcalPer100g],
    ['proteinPer100g', ({ proteinPer100g }) => proteinPer100g],
    ['fatPer100g', ({ fatPer100g }) => fatPer100g],
    ['carbPer100g', ({ carbPer100g }) => carbPer100g],
  ]);
}
