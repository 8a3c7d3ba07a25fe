import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, LIST_END_PADDING, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createStyles } from '@/hooks/useTheme';
import { KeyboardAvoidingFrame } from '../keyboard/KeyboardAvoidingFrame';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { RoundButton } from './RoundButton';

interface PageProps extends PageHeaderProps {
  children: ReactNode;
}

/** On iOS a page's scroll view avoids the keyboard itself, through `automaticallyAdjustKeyboardInsets`. */
const PageFrame = Platform.OS === 'android' ? KeyboardAvoidingFrame : View;

/** A header above a centred column. */
export function Page({ children, ...headerProps }: PageProps): ReactNode {
  const styles = useStyles();
  return (
    <PageFrame role="main" style={styles.page}>
      <PageHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
    </PageFrame>
  );
}

/** A page above the tabs: it has a back button and stays clear of the home bar. */
export function StackPage({ children, ...headerProps }: Omit<PageProps, 'leading'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page
      {...headerProps}
      leading={
        <RoundButton
          variant="hero"
          icon="chevron-back"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <View style={[styles.body, { marginBottom: bottom }]}>{children}</View>
    </Page>
  );
}

/** The padded, scrolling content of a page. Long lists use `PageList` instead. */
export function PageScroll({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={useStyles().scrollContent}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}

export const PAGE_LIST_PADDING = {
  paddingTop: SPACING.md,
  paddingHorizontal: SPACING.md,
  paddingBottom: LIST_END_PADDING,
};

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { ...CONTENT_COLUMN, flex: 1 },
  scrollContent: { ...PAGE_LIST_PADDING, gap: SPACING.md },
}));
