import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { ControlIconName } from '@/lib/icons';
import { ControlIcon } from './Icon';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  icon?: ControlIconName;
  /** Without a tone the tag is translucent, for headers and hero cards. */
  tone?: Tone;
}

export const Tag = memo(function Tag({ label, icon, tone }: TagProps): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tone ? tones[tone].background : colors.heroTile }]}>
      {icon && <ControlIcon name={icon} size={13} color="onHero" tone={tone} />}
      <Typography variant="small" color="onHero" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
