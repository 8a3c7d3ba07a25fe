import type { DietSpecies } from '@pawmanac/core/kitchen/options';
import type { Taboo } from '@pawmanac/core/kitchen/tabooMatcher';
import type { ReactNode } from 'react';
import { describeHarm, getFlagTone } from '@/lib/kitchen/tabooDisplay';
import { Tag } from '../../ui/Tag';

export function TabooTag({ taboo, species }: { taboo: Taboo; species: DietSpecies | undefined }): ReactNode {
  return <Tag icon="warning" tone={getFlagTone(taboo)} label={describeHarm(taboo, species)} />;
}
