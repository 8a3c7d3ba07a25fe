import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { joinDetails } from '@/lib/format';
import { formatPercent } from '@/lib/percent';
import { Column } from '../../ui/Layout';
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
      <Column gap={0} isFlexible>
        <Typography numberOfLines={2}>{name}</Typography>
        <Typography variant="caption" color="muted">
          {percent}
        </Typography>
      </Column>
      <Typography variant="strong">{amount}</Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
