import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useCommunityRefresh } from '@/hooks/community/useCommunityRefresh';
import { useNewAnswerCount } from '@/hooks/community/useNewAnswerCount';
import { joinDetails } from '@/lib/format';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';
import { Segments } from '../ui/Segments';

export type SectionName = 'feed' | 'questions' | 'coupons';

interface CommunityToolbarProps {
  section: SectionName;
  onSelect: (section: SectionName) => void;
}

export function CommunityToolbar({ section, onSelect }: CommunityToolbarProps): ReactNode {
  const { t } = useTranslation();
  const refreshAll = useCommunityRefresh();
  const newAnswerCount = useNewAnswerCount();
  const newAnswerMark = newAnswerCount > 0 && t('community.questions.newCount', { count: newAnswerCount });
  return (
    <Row style={styles.toolbar}>
      <Column isFlexible>
        <Segments<SectionName>
          isTabList
          label={t('community.title')}
          value={section}
          onChange={onSelect}
          options={[
            { value: 'feed', label: t('community.feed.title') },
            { value: 'questions', label: joinDetails([t('community.questions.title'), newAnswerMark]) },
            { value: 'coupons', label: t('community.coupons.title') },
          ]}
        />
      </Column>
      <RoundButton icon="refresh" label={t('community.refresh')} onPress={refreshAll} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.md, paddingTop: ROW_GAP, paddingBottom: SPACING.xs },
});
