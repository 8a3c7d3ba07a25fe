import { useEffect } from 'react';
import { listenForGroupKeys } from '@/services/groupKeys/listenForGroupKeys';

export function GroupKeyListener(): null {
  useEffect(() => listenForGroupKeys(), []);
  return null;
}
