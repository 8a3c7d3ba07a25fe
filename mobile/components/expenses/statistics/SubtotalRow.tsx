import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { joinDetails } from '@/lib/format';
import { formatPercent } from '@/lib/percent';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';

interface SubtotalRowProps {
  marker: ReactNode;
  name: string;
  /** Of the period's total. */
  fraction: number;
  amount: string;
  onPress: () => void;
}

export function SubtotalRow({ marker, name, fraction, amount, onPress }: SubtotalRowProps): ReactNode {
  const percent = formatPercent(fraction);
  return (
    <Touchable label={joinDetails([name, percent, amount])} onPress={onPress} style={styles.row}>
      {marker}
      <Typography numberOfLines={2} style={styles.name}>
        {name}
      </Typography>
      <Typography variant="caption" color="muted">
        {percent}
      </Typography>
      <Typography variant="strong" style={styles.amount}>
        {amount}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  amount: { minWidth: 72, textAlign: 'right' },
});
