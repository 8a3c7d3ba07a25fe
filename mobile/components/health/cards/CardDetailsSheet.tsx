import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardDetailsForm } from '@/hooks/health/useCardDetailsForm';
import type { SheetProps } from '@/lib/features';
import { FormSheet } from '../../sheets/FormSheet';
import { TextField } from '../../sheets/TextField';

export function CardDetailsSheet({ petId, kind }: SheetProps['cardDetails']): ReactNode {
  const { t } = useTranslation();
  const form = useCardDetailsForm(petId);
  const { control } = form;
  return (
    <FormSheet form={form} icon="card-text" title={t(`petCards.kinds.${kind}`)}>
      <TextField
        control={control}
        name="contact"
        label={t('petCards.details.contact')}
        hint={t('petCards.details.contactHint')}
      />
      {kind === 'lost' ? (
        <>
          <TextField
            control={control}
            name="lastSeen"
            label={t('petCards.details.lastSeen')}
            hint={t('petCards.details.lastSeenHint')}
          />
          <TextField
            control={control}
            name="description"
            label={t('petCards.details.description')}
            multiline
          />
        </>
      ) : (
        <TextField control={control} name="sitterNotes" label={t('petCards.details.sitterNotes')} multiline />
      )}
    </FormSheet>
  );
}
