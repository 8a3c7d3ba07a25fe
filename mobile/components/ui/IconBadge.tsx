import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import type { SubjectIconName } from '@/lib/icons';
import { SubjectIcon } from './Icon';

interface IconBadgeProps {
  icon: SubjectIconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone = 'brand', size = 40, isRound }: IconBadgeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: isRound ? RADIUS.pill : RADIUS.md, backgroundColor },
      ]}
    >
      <SubjectIcon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
