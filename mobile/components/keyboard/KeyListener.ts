import { useEffect } from 'react';
import { listenForGroupKeys } from '@/services/groupKeys/listenForGroupKeys';
import { listenForListKeys } from '@/services/listKeys/listKeys';
import { listenForToastKey } from '@/services/toastKey/listenForToastKey';

export function KeyListener(): null {
  useEffect(() => listenForGroupKeys(), []);
  useEffect(() => listenForListKeys(), []);
  useEffect(() => listenForToastKey(), []);
  return null;
}
