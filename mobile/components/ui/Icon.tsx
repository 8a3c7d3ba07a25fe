import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactNode } from 'react';
import type { ColorName, Tone } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';
import type { ControlIconName, SubjectIconName } from '@/lib/icons';

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

function useIconColor(color: ColorName, tone: Tone | undefined): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].foreground : colors[color];
}

export const ControlIcon = memo(function ControlIcon({
  name,
  size = 20,
  color = 'text',
  tone,
}: IconProps<ControlIconName>): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useIconColor(color, tone)} />;
});

export const SubjectIcon = memo(function SubjectIcon({
  name,
  size = 20,
  color = 'text',
  tone,
}: IconProps<SubjectIconName>): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useIconColor(color, tone)} />;
});
