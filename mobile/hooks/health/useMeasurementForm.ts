import { findLatestWeightKg } from '@pawmanac/core/health/measurements';
import type { Species } from '@pawmanac/core/pets/options';
import { buildWritesForPets } from '@pawmanac/core/sync/writes';
import type { WeightUnit } from '@pawmanac/core/units/convert';
import { chooseWeightUnit } from '@pawmanac/core/units/weight';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import {
  createMeasurementFormValues,
  measurementFormDefinition,
  toMeasurementInput,
  type MeasurementFormValues,
} from '@/lib/health/measurementForm';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useDefaultPetId } from '../pets/useDefaultPetId';
import { useEntities, usePets } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useUnits } from '../useUnits';
import { useWrites } from '../useWrites';

interface MeasurementForm {
  form: ValidatedForm<MeasurementFormValues> & SheetSubmission;
  species: Species;
  selectPet: (petId: string) => void;
}

export function useMeasurementForm({ measurement, petId }: SheetProps['measurement']): MeasurementForm {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const { weightUnit, lengthUnit } = useUnits();
  const pets = usePets();
  const measurements = useEntities('measurement');
  const defaultPetId = useDefaultPetId(measurements[0]?.space);
  const initialPetId = measurement?.space ?? petId ?? defaultPetId ?? '';

  function getSpecies(id: string): Species {
    return pets.find((pet) => pet.id === id)?.species ?? 'other';
  }

  function getWeightUnit(id: string): WeightUnit {
    const weightKg =
      measurement?.weightKg ?? findLatestWeightKg(measurements.filter(({ space }) => space === id));
    return weightKg === undefined ? weightUnit : chooseWeightUnit(weightKg, weightUnit);
  }

  const initialUnits = { weightUnit: getWeightUnit(initialPetId), lengthUnit };
  const form = useSheetForm({
    // A draft holds only the changed fields, so its text is valid only with the same initial units.
    draftKey: `measurement/${measurement?.id ?? initialPetId}/${initialUnits.weightUnit}/${lengthUnit}`,
    defaultValues: createMeasurementFormValues(measurement, initialPetId, initialUnits),
    definition: measurementFormDefinition,
    toInput: (values) => toMeasurementInput(values, getSpecies(values.petId), measurement),
    async onSubmit({ petId: chosenPetId, species, ...data }) {
      await saveWrites(
        buildWritesForPets({
          type: 'measurement',
          existing: measurement,
          petIds: [chosenPetId],
          data,
          createId,
        }),
        { isAtomic: true },
      );
      showToast({ message: t('measurements.saved') });
    },
  });

  return {
    form,
    species: getSpecies(useWatch({ control: form.control, name: 'petId' })),
    selectPet(id) {
      if (form.getValues('weightKg') === '') form.setValue('weightUnit', getWeightUnit(id));
    },
  };
}
