import { memo, type ReactNode } from 'react';
import type { DateData } from 'react-native-calendars';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { formatCalendarDate } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { PlainView } from '../plain/PlainView';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { marked?: boolean; selected?: boolean };
  onPress?: (date?: DateData) => void;
}

const EntryDot = memo(function EntryDot({
  isShown,
  isSelected,
}: {
  isShown: boolean;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  return <PlainView style={[styles.dot, isShown && (isSelected ? styles.selectedDot : styles.markedDot)]} />;
});

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactNode {
  const styles = useStyles();
  if (!date) return null;
  const { marked = false, selected = false } = marking ?? {};
  const dateText = formatCalendarDate(date.dateString);
  return (
    <Touchable
      label={marked ? i18n.t('calendar.dayWithEntries', { date: dateText }) : dateText}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === 'today' && styles.today, selected && styles.selected]}
    >
      <Typography variant={marked || selected ? 'strong' : 'body'} color={selected ? 'onBrand' : 'text'}>
        {date.day}
      </Typography>
      <EntryDot isShown={marked} isSelected={selected} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.brand },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  markedDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onBrand },
}));
