import type { Feature } from '@/lib/features';
import { GroupKeyListener } from '../keyboard/GroupKeyListener';
import { UpdateNotifier } from './UpdateNotifier';

export const shellFeature: Feature = {
  slots: {
    background: [
      { order: 80, component: GroupKeyListener },
      { order: 90, component: UpdateNotifier },
    ],
  },
};
