import { calculateAge } from '../pets/age';

/** Completed years on `date`. Undefined without `birthDate`. */
export function calculateAgeYears(birthDate: string | null, date: string): number | undefined {
  const age = calculateAge({ birthDate, deathDate: null }, date);
  if (!age) return undefined;
  return age.unit === 'days' ? 0 : age.years;
}

/** A pet without `birthDate` counts as an adult. */
export function getLifeStage(birthDate: string | null, date: string): 'young' | 'adult' {
  return calculateAgeYears(birthDate, date) === 0 ? 'young' : 'adult';
}
