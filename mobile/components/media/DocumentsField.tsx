import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAttachmentField } from '@/hooks/media/useAttachmentField';
import { useDocumentPicker } from '@/hooks/media/useDocumentPicker';
import { Field, type BoundFieldProps } from '../sheets/Field';
import { Button } from '../ui/Button';
import { DocumentRow } from './DocumentRow';

/** The field's value is an `Attachment[]`. */
export function DocumentsField<Values extends FieldValues>({
  control,
  name,
  label,
}: BoundFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const picker = useDocumentPicker();
  const { listAttachments, addAttachments, removeAttachments } = useAttachmentField(control, name);
  const documents = listAttachments('document');
  return (
    <Field
      label={label}
      error={picker.problem}
      hint={t('documents.hint', { limit: LIMITS.documentsPerRecord })}
    >
      {documents.map((attachment) => (
        <DocumentRow
          key={attachment.key}
          attachment={attachment}
          onRemove={() => removeAttachments([attachment.key])}
        />
      ))}
      {documents.length < LIMITS.documentsPerRecord && (
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('documents.attach')}
          onPress={() => void picker.pickAttachments().then(addAttachments)}
          isCompact
        />
      )}
    </Field>
  );
}
