import { MINUTE_MS } from '@pawmanac/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useWasFocused } from '@/hooks/useWasFocused';
import { communityApi } from '@/redux/community/api';
import { TabPage } from '../shell/TabPage';
import { LoadingRows } from '../ui/LoadingRows';
import { CommunityToolbar, type SectionName } from './CommunityToolbar';
import { CouponsSection } from './CouponsSection';
import { FeedSection } from './FeedSection';
import { QuestionsSection } from './QuestionsSection';

/** The tab is mounted in the background, but downloads nothing before its first visit. */
function AfterFirstVisit({ children }: { children: ReactNode }): ReactNode {
  if (useDeferredValue(useWasFocused())) return children;
  return (
    <View style={styles.placeholder}>
      <LoadingRows />
    </View>
  );
}

function StatusPoller(): null {
  const isFocused = useDeferredValue(useIsFocused());
  communityApi.endpoints.getStatus.useQuerySubscription(undefined, {
    pollingInterval: isFocused ? MINUTE_MS : 0,
  });
  return null;
}

export function CommunityView(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<SectionName>('feed');
  return (
    <TabPage title={t('community.title')}>
      <CommunityToolbar section={section} onSelect={setSection} />
      <AfterFirstVisit>
        <StatusPoller />
        {section === 'feed' && <FeedSection />}
        {section === 'questions' && <QuestionsSection />}
        {section === 'coupons' && <CouponsSection />}
      </AfterFirstVisit>
    </TabPage>
  );
}

const styles = StyleSheet.create({ placeholder: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm } });
