import type { OccurrenceRef } from '@pawmanac/core/care/agenda';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import type { Feature } from '@/lib/features';
import { createLazyComponent } from '@/lib/lazyComponent';
import { FeedingFooter } from './feeding/FeedingFooter';
import {
  FeedQuickAction,
  ItemsQuickAction,
  JoinRow,
  MedicineQuickAction,
  MembersButton,
  RemindersButton,
} from './Shortcuts';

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
      component: createLazyComponent(async () => (await import('./reminders/RemindersView')).RemindersView),
    },
    Medicines: {
      path: 'medicines',
      component: createLazyComponent(async () => (await import('./medicines/MedicinesView')).MedicinesView),
    },
    Medicine: {
      path: 'medicines/:medicineId',
      component: createLazyComponent(async () => (await import('./medicines/MedicineView')).MedicineView),
    },
    Items: {
      path: 'items',
      component: createLazyComponent(async () => (await import('./items/ItemsView')).ItemsView),
    },
    Members: {
      path: 'pets/:petId/members',
      component: createLazyComponent(async () => (await import('./sharing/MembersView')).MembersView),
    },
    Join: {
      path: 'join',
      component: createLazyComponent(async () => (await import('./sharing/JoinView')).JoinView),
    },
  },
  sheets: {
    item: createLazyComponent(async () => (await import('./items/ItemSheet')).ItemSheet),
    medicine: createLazyComponent(async () => (await import('./medicines/MedicineSheet')).MedicineSheet),
    reminder: createLazyComponent(async () => (await import('./reminders/ReminderSheet')).ReminderSheet),
    feedLog: createLazyComponent(async () => (await import('./feeding/FeedLogSheet')).FeedLogSheet),
    occurrence: createLazyComponent(async () => (await import('./agenda/OccurrenceSheet')).OccurrenceSheet),
    dose: createLazyComponent(async () => (await import('./medicines/DoseSheet')).DoseSheet),
    completion: createLazyComponent(async () => (await import('./agenda/CompletionSheet')).CompletionSheet),
    member: createLazyComponent(async () => (await import('./sharing/MemberSheet')).MemberSheet),
    inviteQr: createLazyComponent(async () => (await import('./sharing/InviteQrSheet')).InviteQrSheet),
  },
  slots: {
    background: [
      {
        order: 10,
        component: createLazyComponent(async () => (await import('./AlertScheduler')).AlertScheduler),
      },
    ],
    headerActions: [
      {
        order: 10,
        component: createLazyComponent<object>(
          async () => (await import('./agenda/DueBell')).DueBell,
          RemindersButton,
        ),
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
        component: createLazyComponent(async () => (await import('./sharing/HandoverOffers')).HandoverOffers),
      },
      {
        order: 10,
        component: createLazyComponent(async () => (await import('./agenda/TodaySection')).TodaySection),
      },
    ],
    homeFooter: [{ order: 10, component: JoinRow }],
    // Not lazy, because a footer that arrived late would move every card below it.
    petCardFooter: [{ order: 10, component: FeedingFooter }],
    petHeaderActions: [{ order: 10, component: MembersButton }],
    recordDetail: [
      {
        order: 10,
        component: createLazyComponent(
          async () => (await import('./reminders/NextDueSection')).NextDueSection,
        ),
      },
    ],
    profileSections: [
      {
        order: 10,
        component: createLazyComponent(async () => (await import('./sharing/SharingSection')).SharingSection),
      },
    ],
  },
};
