import { profileSchema } from '@pawmanac/core/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useSession, useStoreSelector } from '@/hooks/useSession';
import type { SheetProps } from '@/lib/features';
import { userUpdated } from '@/redux/accountSlice';
import { updateDisplayName } from '@/services/api/auth';
import { FormSheet } from '../sheets/FormSheet';
import { TextField } from '../sheets/TextField';

export function DisplayNameSheet({ onSaved }: SheetProps['displayName']): ReactNode {
  const { t } = useTranslation();
  const { api, store } = useSession();
  const currentName = useStoreSelector((state) => state.account.user.displayName);
  const form = useSheetForm({
    draftKey: 'displayName',
    defaultValues: { displayName: currentName },
    definition: { schema: profileSchema },
    async onSubmit({ displayName }) {
      store.dispatch(userUpdated(await updateDisplayName(api, displayName)));
      onSaved?.();
    },
  });
  return (
    <FormSheet form={form} icon="account" title={t('profile.displayName')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
