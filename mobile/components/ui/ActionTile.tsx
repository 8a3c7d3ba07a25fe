import type { ReactNode } from 'react';
import type { Tone } from '@/constants/themes';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ActionTileProps {
  label: string;
  icon: SubjectIconName;
  tone: Tone;
  onPress: () => void;
}

export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={useStyles().tile}>
      <IconBadge icon={icon} tone={tone} size={36} isRound />
      <Typography variant="label" tone={tone} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  tile: {
    minWidth: 76,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
