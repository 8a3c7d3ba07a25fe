import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { userUpdated } from '@/redux/accountSlice';
import { confirmDeletion, confirmEmailChange, revokeOtherTokens } from '@/services/api/account';
import { saveCredentials } from '@/services/credentials';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

interface AccountActions {
  /** Asks first, and reports the outcome in a toast. */
  signOutElsewhere: () => Promise<void>;
  changeEmail: (email: string, code: string) => Promise<void>;
  deleteAccount: (code: string) => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const session = useSession();
  const { requestConfirmation, showToast } = useOverlays();
  return {
    async signOutElsewhere() {
      const isConfirmed = await requestConfirmation({
        icon: 'cellphone-off',
        title: t('signOutElsewhere.confirmTitle'),
        message: t('signOutElsewhere.confirmMessage'),
        confirmLabel: t('signOutElsewhere.confirm'),
      });
      if (!isConfirmed) return;
      try {
        await revokeOtherTokens(session.api);
        showToast({ message: t('signOutElsewhere.done') });
      } catch (error) {
        showToast({ message: describeError(error), isError: true });
      }
    },
    async changeEmail(email, code) {
      const user = await confirmEmailChange(session.api, email, code);
      session.store.dispatch(userUpdated(user));
      await saveCredentials({ token: session.credentials.token, user });
      showToast({ message: t('changeEmail.done', { email: user.email }) });
    },
    async deleteAccount(code) {
      await confirmDeletion(session.api, code);
      await session.signOut();
    },
  };
}
