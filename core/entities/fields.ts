import { z } from 'zod';
import { LIMITS } from '../limits';
import { MEDIA_KEY_PATTERN } from '../media/keys';
import { cleanText } from '../text/clean';

const cleanedString = z.string().overwrite(cleanText).trim();
const FOUR_DIGIT_YEAR = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'year must be between 1900 and 2999';
const MAX_ORDINAL = 1000;

/** ISO 8601 may omit the seconds and shorten the offset. Zod takes only the full form. */
function expandInstant(instant: string): string {
  return instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(
      /(T[\d:.]+[+-]\d\d)(\d\d)?$/,
      (_match, head: string, minutes: string = '00') => `${head}:${minutes}`,
    );
}

export const idField = z.guid().toLowerCase();
/** A short label that may be empty. */
export const labelField = cleanedString.max(LIMITS.nameLength);
export const nameField = labelField.min(1);
export const textField = cleanedString.max(LIMITS.textLength);
export const dateField = z.iso.date().regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE);
/** Normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantField = z
  .string()
  .overwrite(expandInstant)
  .check(z.iso.datetime({ offset: true }))
  .regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE)
  .transform((value) => new Date(value).toISOString());
/** Part of the key of an element in one of a policy's `keyedLists`. */
export const ordinalField = z.int().min(1).max(MAX_ORDINAL).optional();
export const mediaKeyField = z.string().regex(MEDIA_KEY_PATTERN);
export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
