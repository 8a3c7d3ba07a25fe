import { z } from 'zod';
import { LIMITS } from '../limits';
import { MEDIA_KEY_PATTERN } from '../media/keys';
import { cleanText } from '../text/clean';

const cleanedString = z.string().overwrite(cleanText).trim();
const FOUR_DIGIT_YEAR = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'year must be between 1900 and 2999';
const MAX_ORDINAL = 1000;

export const idField = z.guid().toLowerCase();
/** A short label that may be empty. */
export const labelField = cleanedString.max(LIMITS.nameLength);
export const nameField = labelField.min(1);
export const textField = cleanedString.max(LIMITS.textLength);
export const dateField = z.iso.date().regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE);
/** Normalized to UTC with milliseconds, so that instants compare as strings. */
export const instantField = z.iso
  .datetime({ offset: true })
  .regex(FOUR_DIGIT_YEAR, YEAR_MESSAGE)
  .transform((value) => new Date(value).toISOString());
/** Part of the key of an element in one of a policy's `keyedLists`. */
export const ordinalField = z.int().min(1).max(MAX_ORDINAL).optional();
export const mediaKeyField = z.string().regex(MEDIA_KEY_PATTERN);
export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
