import { MINUTE_MS } from '@pawmanac/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useCommunityRefresh } from '@/hooks/community/useCommunityRefresh';
import { useWasFocused } from '@/hooks/useWasFocused';
import { joinDetails } from '@/lib/format';
import { communityApi } from '@/redux/community/api';
import { TabPage } from '../shell/TabPage';
import { Column, Row } from '../ui/Layout';
import { LoadingRows } from '../ui/LoadingRows';
import { RoundButton } from '../ui/RoundButton';
import { Segments } from '../ui/Segments';
import { CouponsSection } from './CouponsSection';
import { FeedSection } from './FeedSection';
import { QuestionsSection } from './QuestionsSection';

type SectionName = 'feed' | 'questions' | 'coupons';

export function CommunityView(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<SectionName>('feed');
  const refreshAll = useCommunityRefresh();
  const isFocused = useIsFocused();
  // The tab is mounted in the background, but downloads nothing before its first visit.
  const wasVisited = useDeferredValue(useWasFocused());
  const queryOptions = { pollingInterval: isFocused ? MINUTE_MS : 0, skip: !wasVisited };
  const newAnswerCount = communityApi.useGetStatusQuery(undefined, queryOptions).data?.newAnswerCount ?? 0;
  const newAnswerMark = newAnswerCount > 0 && t('community.questions.newCount', { count: newAnswerCount });

  return (
    <TabPage title={t('community.title')}>
      <Row style={styles.toolbar}>
        <Column isFlexible>
          <Segments<SectionName>
            isTabList
            label={t('community.title')}
            value={section}
            onChange={setSection}
            options={[
              { value: 'feed', label: t('community.feed.title') },
              { value: 'questions', label: joinDetails([t('community.questions.title'), newAnswerMark]) },
              { value: 'coupons', label: t('community.coupons.title') },
            ]}
          />
        </Column>
        <RoundButton icon="refresh" label={t('community.refresh')} onPress={refreshAll} />
      </Row>
      {section === 'feed' &&
        (wasVisited ? (
          <FeedSection />
        ) : (
          <Column style={styles.placeholder}>
            <LoadingRows />
          </Column>
        ))}
      {section === 'questions' && <QuestionsSection newAnswerCount={newAnswerCount} />}
      {section === 'coupons' && <CouponsSection />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md, paddingTop: ROW_GAP, paddingBottom: SPACING.xs },
  placeholder: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
