import { isJsonEqual } from '@pawmanac/core/collections';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { waitForFrame } from '@/lib/frames';
import type { Session } from '@/redux/session';
import { useCloseSheet } from '../useOverlays';
import { useSession } from '../useSession';
import { useValidatedForm, type FormOptions, type Submission, type ValidatedForm } from './useValidatedForm';

export interface Hideable {
  hide: () => void;
}

export interface SheetSubmission extends Submission {
  sheetRef: RefObject<Hideable | null>;
  /** Defined while the form holds a restored draft. */
  discardDraft: (() => void) | undefined;
}

/** Keyed by session, so that one account never sees another's drafts. */
const draftsBySession = new WeakMap<Session, Map<string, FieldValues>>();

function getDrafts(session: Session): Map<string, FieldValues> {
  const drafts = draftsBySession.get(session) ?? new Map<string, FieldValues>();
  draftsBySession.set(session, drafts);
  return drafts;
}

/** A form that closes its sheet once saved, and keeps its changed fields under `draftKey` if closed unsaved. */
export function useSheetForm<Values extends FieldValues, Schema extends z.ZodObject>({
  draftKey,
  ...options
}: FormOptions<Values, Schema> & { draftKey: string }): ValidatedForm<Values> & SheetSubmission {
  const drafts = getDrafts(useSession());
  const closeSheet = useCloseSheet();
  const [initialValues] = useState(options.defaultValues);
  const [draft, setDraft] = useState(() => drafts.get(draftKey));
  const isSaved = useRef(false);
  const sheetRef = useRef<Hideable>(null);

  const form = useValidatedForm<Values, Schema>({
    ...options,
    defaultValues: { ...initialValues, ...draft },
    async onSubmit(data, values) {
      if (isSaved.current) return;
      await options.onSubmit(data, values);
      isSaved.current = true;
      // A sheet that was closed during a slow save has already stored its draft.
      drafts.delete(draftKey);
      // Unmounting the form would delay the frame that shows the saved entry.
      sheetRef.current?.hide();
      await waitForFrame();
      closeSheet();
    },
  });

  const { getValues, reset } = form;
  useEffect(() => {
    return function storeDraft() {
      const changedFields = Object.entries(getValues()).filter(
        ([field, value]) => !isJsonEqual(value, initialValues[field]),
      );
      if (isSaved.current || changedFields.length === 0) drafts.delete(draftKey);
      else drafts.set(draftKey, Object.fromEntries(changedFields));
    };
  }, [drafts, draftKey, getValues, initialValues]);

  function discardDraft(): void {
    reset(initialValues);
    setDraft(undefined);
  }

  return { ...form, sheetRef, discardDraft: draft && discardDraft };
}
