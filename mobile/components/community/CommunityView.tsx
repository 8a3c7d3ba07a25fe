import { MINUTE_MS } from '@pawmanac/core/limits';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useCommunityRefresh } from '@/hooks/community/useCommunityRefresh';
import { joinDetails } from '@/lib/format';
import { communityApi } from '@/redux/community/api';
import { TabPage } from '../shell/TabPage';
import { Column, Row } from '../ui/Layout';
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
  const pollingInterval = useIsFocused() ? MINUTE_MS : 0;
  const newAnswerCount =
    communityApi.useGetStatusQuery(undefined, { pollingInterval }).data?.newAnswerCount ?? 0;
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
      {section === 'feed' && <FeedSection />}
      {section === 'questions' && <QuestionsSection newAnswerCount={newAnswerCount} />}
      {section === 'coupons' && <CouponsSection />}
    </TabPage>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md, paddingTop: ROW_GAP, paddingBottom: SPACING.xs },
});
