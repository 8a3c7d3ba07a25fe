import { createContext, useContext } from 'react';
import type { Feature } from '@/lib/features';

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return useContext(FeaturesContext);
}
