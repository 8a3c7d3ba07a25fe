import type { Entity } from '@pawmanac/core/entities/entity';
import { formatCalendarDate } from '../format';
import { i18n } from '../i18n';
import { formatBreed } from '../pets/breeds';

/** `value` is empty when the fact is unknown. */
export interface Fact {
  label: string;
  value: string;
}

type IdentityFactName = 'species' | 'breed' | 'sex' | 'birthDate' | 'neutered' | 'chipNo';

function formatBirthDate({ birthDate, isBirthDateEstimated }: Entity<'pet'>): string {
  if (!birthDate) return '';
  const date = formatCalendarDate(birthDate);
  return isBirthDateEstimated ? i18n.t('pets.age.estimated', { age: date }) : date;
}

/** The facts that identify a pet on its cards and in the vet report. */
export function getIdentityFacts(pet: Entity<'pet'>): Record<IdentityFactName, Fact> {
  const createFact = (name: IdentityFactName, value: string): Fact => ({
    label: i18n.t(`pets.fields.${name}`),
    value,
  });
  return {
    species: createFact('species', i18n.t(`pets.species.${pet.species}`)),
    breed: createFact('breed', formatBreed(pet.breed)),
    sex: createFact('sex', pet.sex === 'unknown' ? '' : i18n.t(`pets.sexes.${pet.sex}`)),
    birthDate: createFact('birthDate', formatBirthDate(pet)),
    neutered: createFact('neutered', i18n.t(pet.neutered ? 'petCards.identity.yes' : 'petCards.identity.no')),
    chipNo: createFact('chipNo', pet.chipNo ?? ''),
  };
}
