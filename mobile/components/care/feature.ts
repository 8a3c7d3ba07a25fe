import type { Entity } from '@pawmanac/core/entities/entity';
import type { Feature } from '@/lib/features';

declare module '@/lib/features' {
  interface ScreenParams {
    Members: { petId: string };
  }
  interface SheetProps {
    /** With `prefill`, a new item starts in the medicine category. */
    item: { item?: Entity<'item'>; prefill?: { name: string; expiresAt?: string } };
    medicine: { medicine?: Entity<'medicine'>; petId?: string; prefill?: { name: string } };
  }
}

export const careFeature: Feature = {};
