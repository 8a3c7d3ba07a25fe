import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams } from '@/lib/features';

type AppNavigation = NativeStackNavigationProp<{ [Name in keyof ScreenParams]: ScreenParams[Name] }>;

/** Limited to the methods that also exist in sheets, which render outside the stack. */
export function useAppNavigation(): Pick<AppNavigation, 'navigate' | 'goBack' | 'canGoBack' | 'dispatch'> {
  return useNavigation<AppNavigation>();
}
