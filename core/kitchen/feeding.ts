import type { EntityData } from '../entities/schemas';
import { calculateAge } from '../pets/age';
import type { Species } from '../pets/options';
import { KITCHEN_LIMITS } from './options';

export const LIFE_STAGES = ['neutered', 'intact', 'growth'] as const;
export const ACTIVITIES = ['normal', 'weightLoss'] as const;

export interface FeedingProfile {
  species: Species;
  lifeStage: (typeof LIFE_STAGES)[number];
  activity: (typeof ACTIVITIES)[number];
  isPregnant: boolean;
}

export interface EnergyNeed {
  /** The resting energy requirement (RER). */
  restingKcal: number;
  factor: number;
  dailyKcal: number;
}

export type FeedingProblem = 'otherSpecies' | 'pregnant' | 'noWeight' | 'weightOutOfRange';

export type EnergyNeedResult = { ok: true; need: EnergyNeed } | { ok: false; problem: FeedingProblem };

const ADULT_FACTORS = { cat: { neutered: 1.2, intact: 1.4 }, dog: { neutered: 1.6, intact: 1.8 } };
const GROWTH_FACTOR = 2.5;
const WEIGHT_LOSS_FACTOR = 1;

/** A pet under one year old counts as growing; one without a birth date counts as adult. */
export function getFeedingProfile(
  pet: Pick<EntityData<'pet'>, 'species' | 'neutered' | 'status' | 'birthDate' | 'deathDate'>,
  today: string,
): FeedingProfile {
  const age = calculateAge(pet, today);
  const isGrowing = age !== undefined && (age.unit === 'days' || age.years === 0);
  const adultStage = pet.neutered ? 'neutered' : 'intact';
  return {
    species: pet.species,
    lifeStage: isGrowing ? 'growth' : adultStage,
    activity: 'normal',
    isPregnant: pet.status === 'pregnant',
  };
}

/** False if a recipe's nutrient profile is for another species, or for adults when the pet needs more. */
export function isCoveredByProfile(
  pet: FeedingProfile,
  species: Species,
  lifeStage: EntityData<'recipe'>['lifeStage'],
): boolean {
  const needsGrowthProfile = pet.lifeStage === 'growth' || pet.isPregnant;
  return pet.species === species && (lifeStage === 'growth' || !needsGrowthProfile);
}

/** False for NaN. */
export function isFeedingWeight(weightKg: number): boolean {
  return weightKg >= KITCHEN_LIMITS.minPetKg && weightKg <= KITCHEN_LIMITS.maxPetKg;
}

function getFactor(species: keyof typeof ADULT_FACTORS, { lifeStage, activity }: FeedingProfile): number {
  if (lifeStage === 'growth') return GROWTH_FACTOR;
  return activity === 'weightLoss' ? WEIGHT_LOSS_FACTOR : ADULT_FACTORS[species][lifeStage];
}

export function calculateEnergyNeed(profile: FeedingProfile, weightKg: number | undefined): EnergyNeedResult {
  if (profile.species === 'other') return { ok: false, problem: 'otherSpecies' };
  if (profile.isPregnant) return { ok: false, problem: 'pregnant' };
  if (weightKg === undefined) return { ok: false, problem: 'noWeight' };
  if (!isFeedingWeight(weightKg)) return { ok: false, problem: 'weightOutOfRange' };
  const restingKcal = 70 * weightKg ** 0.75;
  const factor = getFactor(profile.species, profile);
  return { ok: true, need: { restingKcal, factor, dailyKcal: restingKcal * factor } };
}

/** `kcalPer100g` must be positive. */
export function calculateDailyGrams(dailyKcal: number, kcalPer100g: number): number {
  return (dailyKcal / kcalPer100g) * 100;
}
