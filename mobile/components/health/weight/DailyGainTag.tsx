import type { ReactNode } from 'react';
import { useUnits } from '@/hooks/useUnits';
import { formatDailyGain } from '@/lib/health/display';
import { Tag } from '../../ui/Tag';

export function DailyGainTag({ gainKg }: { gainKg: number }): ReactNode {
  const label = formatDailyGain(gainKg, useUnits());
  if (gainKg > 0) return <Tag label={label} icon="trending-up" tone="brand" />;
  if (gainKg < 0) return <Tag label={label} icon="trending-down" tone="warning" />;
  return <Tag label={label} tone="neutral" />;
}
