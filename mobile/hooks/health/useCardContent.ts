import { isCourseFinished } from '@pawmanac/core/care/supply';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { formatMeasure } from '@/lib/health/display';
import { useCurrentMinute, useToday } from '../useClock';
import { useEntities } from '../useEntities';
import { useMediaUri } from '../useMediaUri';
import { useUnits } from '../useUnits';
import { useLatestWeightKg } from './useLatestWeightKg';

export const EMPTY_CARD_DETAILS: EntityData<'cardDetails'> = {
  contact: '',
  lastSeen: '',
  description: '',
  sitterNotes: '',
};

const ROUTINE_REPEATS = ['hourly', 'daily', 'weekly'];

/** Everything stored that the pet's cards show. */
export interface CardContent {
  pet: Entity<'pet'>;
  today: string;
  photoUri: string | undefined;
  /** Empty if the pet was never weighed. */
  weight: string;
  details: EntityData<'cardDetails'>;
  /** The courses that have not ended. */
  medicines: Entity<'medicine'>[];
  routineReminders: Entity<'reminder'>[];
}

export function useCardContent(pet: Entity<'pet'>): CardContent {
  const today = useToday();
  const now = useCurrentMinute();
  const fullPhotoUri = useMediaUri(pet.photoKey, 'full');
  // Offline, the device may hold only the thumbnail.
  const thumbnailUri = useMediaUri(pet.photoKey, 'thumb');
  const [details = EMPTY_CARD_DETAILS] = useEntities('cardDetails', pet.id);
  return {
    pet,
    today,
    photoUri: fullPhotoUri ?? thumbnailUri,
    weight: formatMeasure('weightKg', useLatestWeightKg(pet.id) ?? null, useUnits()),
    details,
    medicines: useEntities('medicine', pet.id).filter((medicine) => !isCourseFinished(medicine, now)),
    routineReminders: useEntities('reminder', pet.id).filter(
      ({ repeat, endDate }) => ROUTINE_REPEATS.includes(repeat) && (endDate ?? today) >= today,
    ),
  };
}
