import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePets } from '@/hooks/useEntities';
import { toPetOption } from '@/lib/pets/display';
import { ChipFilter } from '../ui/Chip';

/** An undefined `petId` means all pets. Hidden when there is only one pet. */
export function PetFilter({
  petId,
  onChange,
}: {
  petId: string | undefined;
  onChange: (petId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  if (pets.length < 2) return null;
  return (
    <ChipFilter
      label={t('labels.pet')}
      options={[{ value: undefined, label: t('labels.allPets') }, ...pets.map(toPetOption)]}
      value={petId}
      onChange={onChange}
    />
  );
}
