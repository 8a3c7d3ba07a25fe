import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { THEMES } from '@/constants/themes';
import { ThemeContext } from '@/hooks/useTheme';

interface ThemeProviderProps {
  /** Overrides the device's colour scheme. */
  scheme?: 'light' | 'dark' | null;
  isPremium?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ scheme, isPremium, children }: ThemeProviderProps): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[isPremium ? 'premium' : 'free'][scheme ?? deviceScheme]}>
      {children}
    </ThemeContext>
  );
}
