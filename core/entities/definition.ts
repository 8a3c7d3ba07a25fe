import type { z } from 'zod';

/** A failed rule that spans fields. `translationKey` names the sentence that a form shows. */
export interface RuleViolation {
  field: string;
  message: string;
  translationKey: string;
}

export interface RuleContext {
  /** The latest calendar date that does not count as the future. */
  today: string;
}

export interface InputDefinition<Schema extends z.ZodObject = z.ZodObject> {
  schema: Schema;
  /** Receives only the fields of one mutation, so that two valid edits never refuse each other. */
  checkRules?(data: Partial<z.output<Schema>>, context: RuleContext): RuleViolation[];
}

/** Ties `checkRules` to the output type of `schema`. */
export function defineInput<Schema extends z.ZodObject>(
  definition: InputDefinition<Schema>,
): InputDefinition<Schema> {
  return definition;
}
