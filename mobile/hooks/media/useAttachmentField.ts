import { getAttachmentKind, type Attachment, type AttachmentKind } from '@pawmanac/core/media/keys';
import { useEffect, useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

interface AttachmentField {
  listAttachments: (kind: AttachmentKind) => Attachment[];
  addAttachments: (attachments: readonly Attachment[]) => void;
  removeAttachments: (keys: readonly string[]) => void;
  replaceAttachments: (attachments: readonly Attachment[]) => void;
}

/** Binds an `Attachment[]` form field, which the photo, video and document controls share. */
export function useAttachmentField<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
): AttachmentField {
  const { field } = useController({ control, name });
  const attachments: Attachment[] = field.value;
  // A pick resolves seconds after the render that started it, and the field can change in between.
  const latestAttachments = useRef(attachments);
  useEffect(() => {
    latestAttachments.current = attachments;
  }, [attachments]);

  return {
    listAttachments: (kind) => attachments.filter(({ key }) => getAttachmentKind(key) === kind),
    addAttachments: (added) => field.onChange([...latestAttachments.current, ...added]),
    removeAttachments: (keys) => field.onChange(attachments.filter(({ key }) => !keys.includes(key))),
    replaceAttachments: field.onChange,
  };
}
