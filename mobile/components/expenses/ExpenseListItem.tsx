import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import type { DayItem } from '@/hooks/expenses/useDayItems';
import { formatTotals } from '@/lib/expenses/display';
import { formatRelativeDay } from '@/lib/format';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { ExpenseRow } from './ExpenseRow';

/** An expense's row, under the day's heading and total if it is the first of its day. */
export function ExpenseListItem({
  item: { entry, dayEntries },
  today,
}: {
  item: DayItem;
  today: string;
}): ReactNode {
  return (
    <View testID="expense-item" style={styles.item}>
      {dayEntries && (
        <Row style={styles.heading} isWrapping>
          <Typography role="heading" variant="strong" color="heading">
            {formatRelativeDay(entry.date, today)}
          </Typography>
          <Typography variant="label" color="muted">
            {formatTotals(dayEntries)}
          </Typography>
        </Row>
      )}
      <ExpenseRow entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  heading: { justifyContent: 'space-between', paddingVertical: SPACING.sm, paddingRight: ROW_GAP },
});
