import { memo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { SearchInput } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';

interface TimelineToolbarProps {
  searchRef: Ref<TextInput>;
  onSearch: (query: string) => void;
  isCalendarShown: boolean;
  /** Receives undefined to show the timeline. */
  onSelectDate: (date: string | undefined) => void;
}

/** The search field is uncontrolled, so that a keystroke renders only the results. */
export const TimelineToolbar = memo(function TimelineToolbar({
  searchRef,
  onSearch,
  isCalendarShown,
  onSelectDate,
}: TimelineToolbarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <Row style={styles.toolbar}>
      <Column isFlexible>
        <SearchInput ref={searchRef} label={t('records.search')} onChange={onSearch} />
      </Column>
      <RoundButton
        icon={isCalendarShown ? 'list' : 'calendar-outline'}
        label={t(isCalendarShown ? 'records.showTimeline' : 'records.showCalendar')}
        onPress={() => onSelectDate(isCalendarShown ? undefined : today)}
      />
      <RoundButton
        icon="pricetags-outline"
        label={t('recordTypes.manage')}
        onPress={() => navigation.navigate('RecordTypes')}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  toolbar: { paddingTop: ROW_GAP, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.md },
});
