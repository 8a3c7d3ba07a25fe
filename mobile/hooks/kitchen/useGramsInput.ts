import { gramsFormDefinition } from '@pawmanac/core/kitchen/forms';
import { useState } from 'react';
import { formatNumberField, parseNumberField } from '@/lib/forms/numberField';
import { validateInput } from '@/lib/forms/validation';

interface GramsDraft {
  text: string;
  error: string | undefined;
  /** The weight that this draft last reported. The draft is stale once the line has another. */
  grams: number;
  /** The weight before editing began, which invalid text falls back to. */
  initialGrams: number;
}

interface GramsInput {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** Reports each valid weight as it is typed. Clearing "500" digit by digit ends at 500 with an error, not at 5. */
export function useGramsInput(grams: number, onChange: (grams: number) => void): GramsInput {
  const [lastDraft, setLastDraft] = useState<GramsDraft>();
  const draft = lastDraft?.grams === grams ? lastDraft : undefined;
  return {
    value: draft?.text ?? formatNumberField(grams),
    error: draft?.error,
    onChangeText(text) {
      const initialGrams = draft?.initialGrams ?? grams;
      const result = validateInput(gramsFormDefinition, { grams: parseNumberField(text) });
      const nextGrams = result.ok ? result.data.grams : initialGrams;
      setLastDraft({
        text,
        initialGrams,
        grams: nextGrams,
        error: result.ok ? undefined : result.problems[0]?.message,
      });
      if (nextGrams !== grams) onChange(nextGrams);
    },
    onBlur() {
      if (!draft?.error) setLastDraft(undefined);
    },
  };
}
