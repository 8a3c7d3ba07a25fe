import { listUnique } from '@pawmanac/core/collections';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/hooks/useCatalog';
import { formatBreed, parseBreed, searchBreeds } from '@/lib/pets/breeds';
import type { PetFormValues } from '@/lib/pets/petForm';
import { TextField } from '../sheets/TextField';
import { Chip, ChipGroup } from '../ui/Chip';
import { Column } from '../ui/Layout';

const MAX_SUGGESTIONS = 5;

export function BreedField({
  control,
  onSelect,
}: {
  control: Control<PetFormValues>;
  onSelect: (breed: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const references = useCatalog('weight-refs') ?? [];
  const [species, typedBreed] = useWatch({ control, name: ['species', 'breed'] });
  const breeds = listUnique(
    references.filter((reference) => reference.species === species).map(({ breed }) => breed),
  );
  const isSettled = typedBreed.trim() === '' || breeds.includes(parseBreed(typedBreed));
  const suggestions = isSettled
    ? []
    : searchBreeds(breeds, typedBreed, (breed) => breed)
        .slice(0, MAX_SUGGESTIONS)
        .map(formatBreed);
  return (
    <Column gap={0}>
      <TextField control={control} name="breed" label={t('pets.fields.breed')} autoCorrect={false} />
      {suggestions.length > 0 && (
        <ChipGroup label={t('labels.suggestions')}>
          {suggestions.map((breed) => (
            <Chip key={breed} label={breed} onPress={() => onSelect(breed)} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
