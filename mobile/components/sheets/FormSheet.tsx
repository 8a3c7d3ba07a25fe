import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetSubmission } from '@/hooks/forms/useSheetForm';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet, type SheetFrameProps } from './Sheet';

interface FormSheetProps extends Omit<SheetFrameProps, 'footer' | 'ref'> {
  form: SheetSubmission;
  submitLabel?: string;
  /** Holds the submit button, as while a photo is being prepared. */
  isBusy?: boolean;
}

export function FormSheet({
  form: { sheetRef, ...form },
  submitLabel,
  isBusy = false,
  children,
  ...frameProps
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const problem = form.submitError ?? (form.hasFieldErrors ? t('form.checkFields') : undefined);
  const footer = (
    <>
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Button
        label={submitLabel ?? t('actions.save')}
        onPress={form.submit}
        isBusy={isBusy || form.isSubmitting}
        isDisabled={isBusy}
      />
    </>
  );
  return (
    <Sheet {...frameProps} ref={sheetRef} footer={footer}>
      {form.discardDraft && (
        <Banner
          tone="brand"
          message={t('form.draftRestored')}
          action={{ label: t('form.startOver'), onPress: form.discardDraft }}
        />
      )}
      {children}
    </Sheet>
  );
}
