import type { Feature } from '@/lib/features';
import { UpdateNotifier } from './UpdateNotifier';

export const shellFeature: Feature = { slots: { background: [{ order: 90, component: UpdateNotifier }] } };
