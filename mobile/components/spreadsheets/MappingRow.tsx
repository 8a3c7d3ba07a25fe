import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/themes';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { joinDetails } from '@/lib/format';
import { Card } from '../ui/Card';
import { ControlIcon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface MappingRowProps {
  name: string;
  value: string;
  valueColor?: ColorName;
  onPress: () => void;
}

/** One decision of the importer, which a tap corrects. */
export function MappingRow({ name, value, valueColor = 'accent', onPress }: MappingRowProps): ReactNode {
  return (
    <Touchable label={joinDetails([name, value])} onPress={onPress} style={styles.row}>
      <Typography numberOfLines={2} style={styles.name}>
        {name}
      </Typography>
      <Typography variant="strong" color={valueColor} numberOfLines={2} style={styles.value}>
        {value}
      </Typography>
      <ControlIcon name="chevron-forward" color="muted" size={16} />
    </Touchable>
  );
}

export function MappingCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
