import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, ROW_GAP } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';
import { Button } from './Button';
import { ControlIcon } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

interface BannerProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export const Banner = memo(function Banner({ message, tone = 'neutral', action }: BannerProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <ControlIcon name={isProblem ? 'alert-circle' : 'information-circle'} tone={tone} size={18} />
      <Typography variant="caption" tone={tone} style={styles.message}>
        {message}
      </Typography>
      {action && <Button {...action} variant="plain" isCompact />}
    </Row>
  );
});

const styles = StyleSheet.create({
  banner: { paddingLeft: ROW_GAP, borderRadius: RADIUS.md },
  message: { flex: 1, paddingVertical: ROW_GAP, paddingRight: ROW_GAP },
});
