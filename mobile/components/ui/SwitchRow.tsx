import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, ROW_GAP } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Column } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, which gives it a full-size touch target. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column gap={0} isFlexible>
        <Typography>{label}</Typography>
        {hint ? (
          <Typography variant="caption" color="muted">
            {hint}
          </Typography>
        ) : null}
      </Column>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.placeholder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
