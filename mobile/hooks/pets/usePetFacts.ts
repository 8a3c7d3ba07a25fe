import type { Entity } from '@pawmanac/core/entities/entity';
import { toDisplayWeight } from '@pawmanac/core/units/weight';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '@/lib/format';
import type { ControlIconName } from '@/lib/icons';
import { formatPetAge } from '@/lib/pets/display';
import { useLatestWeightKg } from '../health/useLatestWeightKg';
import { useToday } from '../useClock';
import { useUnits } from '../useUnits';

const NO_VALUE = '–';

export function usePetFacts(pet: Entity<'pet'>): { icon: ControlIconName; label: string; value: string }[] {
  const { t } = useTranslation();
  const today = useToday();
  const weightKg = useLatestWeightKg(pet.id);
  const { weightUnit } = useUnits();
  return [
    { icon: 'gift-outline', label: t('pets.facts.age'), value: formatPetAge(pet, today) ?? NO_VALUE },
    {
      icon: 'scale-outline',
      label: t('pets.facts.weight'),
      value: weightKg ? formatQuantity(toDisplayWeight(weightKg, weightUnit)) : NO_VALUE,
    },
    {
      icon: 'restaurant-outline',
      label: t('pets.facts.feed'),
      value: pet.dailyFeedG === null ? NO_VALUE : formatQuantity({ value: pet.dailyFeedG, unit: 'g' }),
    },
  ];
}
