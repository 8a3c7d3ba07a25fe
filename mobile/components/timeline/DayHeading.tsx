import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { formatRelativeDay } from '@/lib/format';
import { Typography } from '../ui/Typography';

export const DayHeading = memo(function DayHeading({
  date,
  today,
}: {
  date: string;
  today: string;
}): ReactNode {
  return (
    <Typography role="heading" variant="strong" color="heading" style={styles.heading}>
      {formatRelativeDay(date, today)}
    </Typography>
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: ROW_GAP, paddingBottom: SPACING.xs } });
