import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { InputDefinition } from '@pawmanac/core/entities/definition';
import type { z } from 'zod';
import { formatNumber } from '../format';
import { i18n } from '../i18n';

function describeUpperBound(issue: z.core.$ZodIssueTooBig): string {
  const limit = formatNumber(Number(issue.maximum));
  if (issue.origin === 'string') return i18n.t('validation.tooLong', { limit });
  return i18n.t(issue.origin === 'array' ? 'validation.tooMany' : 'validation.atMost', { limit });
}

function describeLowerBound(issue: z.core.$ZodIssueTooSmall): string {
  const limit = formatNumber(Number(issue.minimum));
  if (issue.origin === 'string')
    return issue.exact ? i18n.t('validation.exactLength', { limit }) : i18n.t('validation.required');
  if (issue.origin === 'array') return i18n.t('validation.chooseOne');
  return i18n.t(issue.inclusive ? 'validation.atLeast' : 'validation.moreThan', { limit });
}

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined)
    return i18n.t('validation.required');
  if (issue.code === 'too_big') return describeUpperBound(issue);
  if (issue.code === 'too_small') return describeLowerBound(issue);
  if (issue.code === 'invalid_type' && issue.expected === 'number') return i18n.t('validation.number');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return i18n.t('validation.wholeNumber');
  if (issue.code === 'invalid_format' && issue.format === 'email') return i18n.t('validation.email');
  if (issue.code === 'custom' && issue.params?.translationKey)
    return i18n.t(String(issue.params.translationKey), { defaultValue: issue.message });
  return i18n.t('validation.invalid');
}

type ValidationResult<Data> =
  { ok: true; data: Data } | { ok: false; problems: { field: string; message: string }[] };

/** Checks `input` by the same schema and rules as the server, with messages in the user's language. */
export function validateInput<Schema extends z.ZodObject>(
  definition: InputDefinition<Schema>,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = definition.schema.safeParse(input, { reportInput: true });
  if (!result.success)
    return {
      ok: false,
      problems: result.error.issues.map((issue) => ({
        field: issue.path.join('.'),
        message: describeIssue(issue),
      })),
    };
  const violations = definition.checkRules?.(result.data, { today: toCalendarDate(Date.now()) }) ?? [];
  if (violations.length === 0) return { ok: true, data: result.data };
  return {
    ok: false,
    problems: violations.map(({ field, message, translationKey }) => ({
      field,
      message: i18n.t(translationKey, { defaultValue: message }),
    })),
  };
}
