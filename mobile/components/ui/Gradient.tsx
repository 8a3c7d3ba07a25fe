import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { Theme } from '@/constants/themes';
import { useTheme } from '@/hooks/useTheme';

export interface GradientProps extends ViewProps {
  gradient?: keyof Theme['gradients'];
}

export function Gradient({ gradient = 'hero', ...viewProps }: GradientProps): ReactNode {
  return (
    <LinearGradient {...viewProps} colors={useTheme().gradients[gradient]} start={[0, 0]} end={[1, 1]} />
  );
}
