import { isDue } from '@pawmanac/core/care/agenda';
import type { ReactNode } from 'react';
import { useAgenda } from '@/hooks/care/useAgenda';
import { useCurrentMinute } from '@/hooks/useClock';
import { RemindersButton } from '../Shortcuts';

export function DueBell(): ReactNode {
  const now = useCurrentMinute();
  return <RemindersButton dueCount={useAgenda()?.current.filter((entry) => isDue(entry, now)).length} />;
}
