import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { RoundButton } from '../ui/RoundButton';

interface TimelineActionsProps {
  isCalendarShown: boolean;
  /** Receives undefined to show the timeline. */
  onSelectDate: (date: string | undefined) => void;
}

/** The buttons beside the search field. */
export const TimelineActions = memo(function TimelineActions({
  isCalendarShown,
  onSelectDate,
}: TimelineActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <>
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
    </>
  );
});
