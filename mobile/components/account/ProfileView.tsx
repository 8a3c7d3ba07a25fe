import { LANGUAGES, type Language } from '@pawmanac/core/settings/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { Field } from '../sheets/Field';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { PageScroll, StackPage } from '../ui/Page';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';
import { Slot } from '../ui/Slot';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { PremiumCard } from './PremiumCard';

const THEME_CHOICES = [null, 'light', 'dark'] as const;

/** Each name is in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };

export function ProfileView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openSheet } = useOverlays();
  const user = useStoreSelector((state) => state.account.user);
  const { theme = null, language = null } = useSettings();
  const updateSettings = useUpdateSettings();
  const signOut = useSignOut();

  return (
    <StackPage title={t('profile.title')} details={<Tag icon="mail-outline" label={user.email} />}>
      <PageScroll>
        <Touchable label={t('paywall.title')} onPress={() => navigation.navigate('Paywall')}>
          <PremiumCard isLink />
        </Touchable>
        <ListRow
          icon="account"
          title={t('profile.displayName')}
          caption={user.displayName || t('labels.notSet')}
          onPress={() => openSheet('displayName', {})}
        />
        <Section title={t('profile.preferences')}>
          <Card>
            <Field label={t('profile.language')}>
              <Segments
                label={t('profile.language')}
                options={[
                  { value: null, label: t('profile.deviceLanguage') },
                  ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
                ]}
                value={language}
                onChange={(value) => updateSettings({ language: value })}
              />
            </Field>
            <Field label={t('profile.theme')}>
              <Segments
                label={t('profile.theme')}
                options={THEME_CHOICES.map((value) => ({
                  value,
                  label: t(`profile.themes.${value ?? 'device'}`),
                }))}
                value={theme}
                onChange={(value) => updateSettings({ theme: value })}
              />
            </Field>
          </Card>
          <Slot name="profilePreferences" props={{}} />
        </Section>
        <Slot name="profileSections" props={{}} />
        <Button
          variant="dangerSoft"
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => void signOut()}
        />
      </PageScroll>
    </StackPage>
  );
}
