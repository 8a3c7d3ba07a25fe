import { parseInviteLink } from '@pawmanac/core/care/inviteCode';
import { joinDefinition } from '@pawmanac/core/care/schemas';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireDisplayName } from '@/hooks/account/useRequireDisplayName';
import { useRequestAlertPermission } from '@/hooks/care/useAlertPermission';
import { MEMBERSHIP_SYNC_TIMEOUT_MS } from '@/hooks/care/useSharingRequest';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/features';
import { RequestError } from '@/services/api/client';
import { redeemInvite } from '@/services/api/sharing';
import { CodeScanner } from '../../scanner/CodeScanner';
import { TextField } from '../../sheets/TextField';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PageScroll, StackPage } from '../../ui/Page';
import { Typography } from '../../ui/Typography';

function isInvalidCodeError(error: unknown): boolean {
  return error instanceof RequestError && (error.code === 'not_found' || error.code === 'gone');
}

export function JoinView({ route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const requireDisplayName = useRequireDisplayName();
  const requestAlertPermission = useRequestAlertPermission();
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);
  const [isScanning, setIsScanning] = useState(false);

  const form = useValidatedForm({
    defaultValues: { code: route.params?.code ?? '' },
    definition: joinDefinition,
    async onSubmit({ code }) {
      try {
        await redeemInvite(session.api, code);
      } catch (error) {
        setIsCodeInvalid(isInvalidCodeError(error));
        throw error;
      }
      await session.syncNow(MEMBERSHIP_SYNC_TIMEOUT_MS);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      showToast({ message: t('sharing.join.joined') });
      requestAlertPermission();
    },
  });
  const errorMessage = isCodeInvalid ? t('sharing.join.invalid') : form.submitError;

  function submitCode(): void {
    setIsCodeInvalid(false);
    requireDisplayName(form.submit);
  }

  function submitScan(text: string): void {
    setIsScanning(false);
    const code = parseInviteLink(text);
    if (!code) return setIsCodeInvalid(true);
    form.setValue('code', code);
    submitCode();
  }

  return (
    <StackPage title={t('sharing.join.title')}>
      <PageScroll>
        {isScanning ? (
          <CodeScanner subject="invite" onScanned={submitScan} />
        ) : (
          <Card>
            <Typography role="heading" variant="heading" color="heading">
              {t('sharing.join.caption')}
            </Typography>
            <Typography color="muted">{t('sharing.join.message')}</Typography>
            <TextField
              control={form.control}
              name="code"
              label={t('sharing.join.code')}
              hint={t('sharing.join.hint')}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={submitCode}
            />
            {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
            <Button label={t('sharing.join.submit')} onPress={submitCode} isBusy={form.isSubmitting} />
          </Card>
        )}
        <Button
          variant="secondary"
          icon={isScanning ? 'keypad-outline' : 'qr-code-outline'}
          label={t(isScanning ? 'scanner.invite.typeInstead' : 'scanner.invite.title')}
          isDisabled={form.isSubmitting}
          onPress={() => setIsScanning(!isScanning)}
        />
      </PageScroll>
    </StackPage>
  );
}
