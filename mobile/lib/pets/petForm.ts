import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import type { Attachment } from '@pawmanac/core/media/keys';
import { formatNumberField, parseNumberField } from '../forms/numberField';
import { formatBreed, parseBreed } from './breeds';

type TextFieldName = 'birthDate' | 'neuterDate' | 'deathDate' | 'chipNo' | 'dailyFeedG';

export type PetFormValues = Omit<EntityData<'pet'>, TextFieldName | 'photoKey'> &
  Record<TextFieldName, string> & { photos: Attachment[] };

export function createPetFormValues(pet: Entity<'pet'> | undefined): PetFormValues {
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'cat',
    breed: formatBreed(pet?.breed ?? ''),
    sex: pet?.sex ?? 'unknown',
    birthDate: pet?.birthDate ?? '',
    isBirthDateEstimated: pet?.isBirthDateEstimated ?? false,
    neutered: pet?.neutered ?? false,
    neuterDate: pet?.neuterDate ?? '',
    chipNo: pet?.chipNo ?? '',
    status: pet?.status ?? 'healthy',
    deathDate: pet?.deathDate ?? '',
    dailyFeedG: formatNumberField(pet?.dailyFeedG),
    allergies: pet?.allergies ?? '',
    vetContact: pet?.vetContact ?? '',
    photos: pet?.photoKey ? [{ key: pet.photoKey }] : [],
  };
}

export function toPetInput({ photos, ...values }: PetFormValues): EntityData<'pet'> {
  return {
    ...values,
    breed: parseBreed(values.breed),
    birthDate: values.birthDate || null,
    neuterDate: (values.neutered && values.neuterDate) || null,
    deathDate: (values.status === 'deceased' && values.deathDate) || null,
    chipNo: values.chipNo || null,
    dailyFeedG: parseNumberField(values.dailyFeedG),
    photoKey: photos[0]?.key ?? null,
  };
}
