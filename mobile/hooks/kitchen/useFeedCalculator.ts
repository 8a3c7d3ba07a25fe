import type { Entity } from '@pawmanac/core/entities/entity';
import {
  calculateEnergyNeed,
  getFeedingProfile,
  type EnergyNeedResult,
  type FeedingProfile,
} from '@pawmanac/core/kitchen/feeding';
import { roundToDigits } from '@pawmanac/core/numbers/arithmetic';
import { convertWeight } from '@pawmanac/core/units/convert';
import { useState } from 'react';
import { formatNumberField } from '@/lib/forms/numberField';
import { readWeightField } from '@/lib/kitchen/calculatorForm';
import { useLatestWeightKg } from '../health/useLatestWeightKg';
import { useToday } from '../useClock';
import { usePets } from '../useEntities';
import { useUnits } from '../useUnits';

interface PetInputs extends FeedingProfile {
  weightText: string;
}

export interface FeedCalculator {
  pets: Entity<'pet'>[];
  /** The pet that the inputs are prefilled from. */
  pet: Entity<'pet'> | undefined;
  selectPet: (petId: string | null) => void;
  inputs: PetInputs;
  changeInputs: (changes: Partial<PetInputs>) => void;
  weightKg: number | undefined;
  weightError: string | undefined;
  result: EnergyNeedResult;
}

const DEFAULT_PROFILE: FeedingProfile = {
  species: 'cat',
  lifeStage: 'neutered',
  activity: 'normal',
  isPregnant: false,
};

/** The inputs are the selected pet's details with the user's changes laid over them. */
export function useFeedCalculator(): FeedCalculator {
  const today = useToday();
  const { weightUnit } = useUnits();
  const pets = usePets().filter(({ status }) => status !== 'deceased');
  // Undefined follows the first pet, which may still be loading; null is no pet.
  const [petId, setPetId] = useState<string | null>();
  const [overrides, setOverrides] = useState<Partial<PetInputs>>({});
  const pet = petId === undefined ? pets[0] : pets.find(({ id }) => id === petId);
  const latestWeightKg = useLatestWeightKg(pet?.id);
  const latestWeight = latestWeightKg
    ? roundToDigits(convertWeight(latestWeightKg, 'kg', weightUnit), 3)
    : null;

  const inputs = {
    ...(pet ? getFeedingProfile(pet, today) : DEFAULT_PROFILE),
    weightText: formatNumberField(latestWeight),
    ...overrides,
  };
  const weight = readWeightField(inputs.weightText, weightUnit);
  return {
    pets,
    pet,
    selectPet(nextPetId) {
      setPetId(nextPetId);
      setOverrides({});
    },
    inputs,
    changeInputs: (changes) => setOverrides((current) => ({ ...current, ...changes })),
    weightKg: weight.value,
    weightError: weight.error,
    result: calculateEnergyNeed(inputs, weight.value),
  };
}
