import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateAge, type Age } from '@pawmanac/core/pets/age';
import type { Species } from '@pawmanac/core/pets/options';
import { joinDetails } from '../format';
import { i18n } from '../i18n';
import type { SubjectIconName } from '../icons';
import { formatBreed } from './breeds';

export const SPECIES_ICONS: Record<Species, SubjectIconName> = { cat: 'cat', dog: 'dog', other: 'paw' };

function formatAge(age: Age): string {
  if (age.unit === 'days') return i18n.t('pets.age.days', { count: age.days });
  if (age.years === 0) return i18n.t('pets.age.months', { count: age.months });
  if (age.months === 0) return i18n.t('pets.age.years', { count: age.years });
  return i18n.t('pets.age.yearsAndMonths', { years: age.years, months: age.months });
}

export function formatPetAge(pet: Entity<'pet'>, today: string): string | undefined {
  const age = calculateAge(pet, today);
  if (!age) return undefined;
  return pet.isBirthDateEstimated ? i18n.t('pets.age.estimated', { age: formatAge(age) }) : formatAge(age);
}

export function describePet({ breed, species, sex }: Entity<'pet'>): string {
  return joinDetails([
    formatBreed(breed) || i18n.t(`pets.species.${species}`),
    sex !== 'unknown' && i18n.t(`pets.sexes.${sex}`),
  ]);
}

export function toPetOption({ id, name, species }: Entity<'pet'>): {
  value: string;
  label: string;
  icon: SubjectIconName;
} {
  return { value: id, label: name, icon: SPECIES_ICONS[species] };
}
