import type { Credentials } from '@pawmanac/core/accounts/user';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useLanguage } from '@/hooks/useLanguage';
import { createStyles } from '@/hooks/useTheme';
import { requestSignInCode, verifySignInCode } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Gradient } from '../ui/Gradient';
import { Typography } from '../ui/Typography';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface SignInViewProps {
  apiUrl: string;
  /** The address of the account whose token has just expired. */
  expiredEmail: string | undefined;
  onSignedIn: (credentials: Credentials) => Promise<void>;
}

export function SignInView({ apiUrl, expiredEmail, onSignedIn }: SignInViewProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isLanguageReady = useLanguage(null);
  const { top, bottom } = useSafeAreaInsets();
  const api = useMemo(() => createApiClient({ apiUrl }), [apiUrl]);
  const [{ email, isCodeSent }, setStep] = useState({ email: expiredEmail ?? '', isCodeSent: false });

  async function sendCode(address: string): Promise<void> {
    await requestSignInCode(api, address);
    setStep({ email: address, isCodeSent: true });
  }

  if (!isLanguageReady) return null;
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ paddingBottom: bottom + SPACING.md }}
      >
        <Gradient style={[styles.hero, { paddingTop: top + SPACING.md }]}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Typography role="heading" variant="display" color="onHero">
            {t('appName')}
          </Typography>
          <Typography color="onHero" isCentered>
            {t('signIn.tagline')}
          </Typography>
        </Gradient>
        <Card style={styles.card}>
          {expiredEmail ? <Banner tone="warning" message={t('signIn.expired')} /> : null}
          <Typography role="heading" variant="title" color="heading">
            {isCodeSent ? t('signIn.codeTitle') : t('signIn.title')}
          </Typography>
          {isCodeSent ? (
            <CodeStep
              email={email}
              submitLabel={t('signIn.title')}
              onSubmit={async (code) => onSignedIn(await verifySignInCode(api, email, code))}
              onResend={() => sendCode(email)}
              onChangeEmail={() => setStep({ email, isCodeSent: false })}
            />
          ) : (
            <EmailStep
              label={t('signIn.email')}
              hint={t('signIn.emailHint')}
              initialEmail={email}
              onSubmit={sendCode}
            />
          )}
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  hero: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: 80,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  logo: { width: 150, height: 150 },
  card: {
    width: '91%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: -SPACING.xxl,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
  },
}));
