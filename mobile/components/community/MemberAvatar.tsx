import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Typography } from '../ui/Typography';

const AVATAR_TONES: readonly Tone[] = ['brand', 'food', 'measure', 'medicine', 'care', 'vaccine'];

/** The name's first character, in a colour that is always the same for one user. */
export function MemberAvatar({ userId, name }: { userId: string; name: string }): ReactNode {
  const { tones } = useTheme();
  const tone = AVATAR_TONES[parseInt(userId.slice(0, 8), 16) % AVATAR_TONES.length] ?? 'brand';
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tones[tone].background }]}>
      <Typography variant="heading" tone={tone} allowFontScaling={false}>
        {initial}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
