import { useEffect } from 'react';
import { listenForGroupKeys } from '@/services/groupKeys/listenForGroupKeys';
import { listenForListKeys } from '@/services/listKeys/listKeys';

export function KeyListener(): null {
  useEffect(() => listenForGroupKeys(), []);
  useEffect(() => listenForListKeys(), []);
  return null;
}
