import { servingsFormDefinition } from '@pawmanac/core/kitchen/forms';
import { useState } from 'react';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { validateInput } from '@/lib/forms/validation';

interface ServingsInputState {
  /** Undefined while the text is invalid. */
  servings: number | undefined;
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

export function useServingsInput(initialServings: number): ServingsInputState {
  const [text, setText] = useState(formatNumberField(initialServings));
  const result = validateInput(servingsFormDefinition, { servings: parseNumberField(text) });
  return {
    text,
    onChange: setText,
    servings: result.ok ? result.data.servings : undefined,
    error: result.ok ? undefined : result.problems[0]?.message,
  };
}
