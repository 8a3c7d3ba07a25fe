import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import type { Feature } from '@/lib/features';
import { deferComponent } from '../deferComponent';
import { AlertScheduler } from './AlertScheduler';
import { DueBell } from './agenda/DueBell';
import { HandoverOffers } from './sharing/HandoverOffers';
import { TodaySection } from './agenda/TodaySection';
import { FeedingFooter } from './feeding/FeedingFooter';
import { FeedQuickAction, ItemsQuickAction, JoinRow, MedicineQuickAction, MembersButton } from './Shortcuts';

declare module '@/lib/features' {
  interface ScreenParams {
    Reminders: undefined;
    Medicines: undefined;
    Medicine: { medicineId: string };
    Items: undefined;
    Members: { petId: string };
    Join: { code?: string } | undefined;
  }
  interface SheetProps {
    /** With `prefill`, a new item starts in the medicine category. */
    item: { item?: Entity<'item'>; prefill?: { name: string; expiresAt?: string } };
    medicine: { medicine?: Entity<'medicine'>; petId?: string; prefill?: { name: string } };
    reminder: { reminder?: Entity<'reminder'>; petId?: string; prefill?: EntityData<'reminder'> };
    feedLog: { feedLog?: Entity<'feedLog'>; petId?: string };
    /** A joined alert opens several occurrences. */
    occurrence: { occurrences: readonly OccurrenceRef[] };
    /** Logs a dose at a chosen time; `dueAt` names a missed one. */
    dose: { medicine: Entity<'medicine'>; dueAt?: number };
    completion: { completion: Entity<'completion'> };
    member: { pet: Entity<'pet'>; userId: string };
    inviteQr: { code: string; link: string };
  }
}

export const careFeature: Feature = {
  screens: {
    Reminders: {
      path: 'reminders',
      component: deferComponent('RemindersView'),
    },
    Medicines: {
      path: 'medicines',
      component: deferComponent('MedicinesView'),
    },
    Medicine: {
      path: 'medicines/:medicineId',
      component: deferComponent('MedicineView'),
    },
    Items: {
      path: 'items',
      component: deferComponent('ItemsView'),
    },
    Members: {
      path: 'pets/:petId/members',
      component: deferComponent('MembersView'),
    },
    Join: {
      path: 'join',
      component: deferComponent('JoinView'),
    },
  },
  sheets: {
    item: deferComponent('ItemSheet'),
    medicine: deferComponent('MedicineSheet'),
    reminder: deferComponent('ReminderSheet'),
    feedLog: deferComponent('FeedLogSheet'),
    occurrence: deferComponent('OccurrenceSheet'),
    dose: deferComponent('DoseSheet'),
    completion: deferComponent('CompletionSheet'),
    member: deferComponent('MemberSheet'),
    inviteQr: deferComponent('InviteQrSheet'),
  },
  slots: {
    background: [
      {
        order: 10,
        component: AlertScheduler,
      },
    ],
    headerActions: [
      {
        order: 10,
        component: DueBell,
      },
    ],
    quickActions: [
      { order: 10, component: FeedQuickAction },
      { order: 50, component: MedicineQuickAction },
      { order: 60, component: ItemsQuickAction },
    ],
    homeSections: [
      {
        order: 5,
        component: HandoverOffers,
      },
      {
        order: 10,
        component: TodaySection,
      },
    ],
    homeFooter: [{ order: 10, component: JoinRow }],
    // Not lazy, because a footer that arrived late would move every card below it.
    petCardFooter: [{ order: 10, component: FeedingFooter }],
    petHeaderActions: [{ order: 10, component: MembersButton }],
    recordDetail: [
      {
        order: 10,
        component: deferComponent('NextDueSection'),
      },
    ],
    profileSections: [
      {
        order: 10,
        component: deferComponent('SharingSection'),
      },
    ],
  },
};
