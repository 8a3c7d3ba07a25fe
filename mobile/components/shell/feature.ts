import type { Feature } from '@/lib/features';
import { KeyListener } from '../keyboard/KeyListener';
import { UpdateNotifier } from './UpdateNotifier';

export const shellFeature: Feature = {
  slots: {
    background: [
      { order: 80, component: KeyListener },
      { order: 90, component: UpdateNotifier },
    ],
  },
};
