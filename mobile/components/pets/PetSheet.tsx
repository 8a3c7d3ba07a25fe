import { PET_STATUSES, SEXES, SPECIES } from '@pawmanac/core/pets/options';
import { petDefinitions } from '@pawmanac/core/pets/schemas';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useIsOwner } from '@/hooks/useMembers';
import { useWrites } from '@/hooks/useWrites';
import type { SheetProps } from '@/lib/features';
import { createPetFormValues, toPetInput } from '@/lib/pets/petForm';
import { PhotosField } from '../media/PhotosField';
import { SegmentField } from '../sheets/ChoiceFields';
import { DateField } from '../sheets/DateField';
import { FieldPair } from '../sheets/Field';
import { FormSheet } from '../sheets/FormSheet';
import { SwitchField } from '../sheets/SwitchField';
import { NumberField, TextField } from '../sheets/TextField';
import { Column } from '../ui/Layout';
import { BreedField } from './BreedField';
import { DeletePetButton } from './DeletePetButton';

export function PetSheet({ pet }: SheetProps['pet']): ReactNode {
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const picker = usePhotoPicker();
  const isOwner = useIsOwner(pet?.id);
  const form = useSheetForm({
    draftKey: `pet/${pet?.id ?? 'new'}`,
    defaultValues: createPetFormValues(pet),
    definition: petDefinitions.pet,
    toInput: toPetInput,
    onSubmit(data, { photos }) {
      const id = createId();
      return saveWrites([pet ? buildEdit(pet, data) : buildCreate({ type: 'pet', space: id, id }, data)], {
        attachments: photos,
      });
    },
  });
  const { control } = form;
  const [birthDate, neutered, status] = useWatch({ control, name: ['birthDate', 'neutered', 'status'] });
  // Only the owner sets or clears the deceased status.
  const canChangeStatus = isOwner || pet?.status !== 'deceased';
  const statuses = PET_STATUSES.filter((value) => isOwner || value !== 'deceased');

  return (
    <FormSheet form={form} icon="paw" title={t(pet ? 'pets.edit' : 'pets.add')} isBusy={picker.isBusy}>
      <TextField control={control} name="name" label={t('pets.fields.name')} autoCapitalize="words" />
      <SegmentField
        control={control}
        name="species"
        label={t('pets.fields.species')}
        options={SPECIES.map((value) => ({ value, label: t(`pets.species.${value}`) }))}
      />
      <PhotosField control={control} name="photos" label={t('pets.fields.photo')} picker={picker} isSingle />
      <BreedField control={control} onSelect={(breed) => form.setValue('breed', breed)} />
      <SegmentField
        control={control}
        name="sex"
        label={t('pets.fields.sex')}
        options={SEXES.map((value) => ({ value, label: t(`pets.sexes.${value}`) }))}
      />
      <Column gap={0}>
        <DateField control={control} name="birthDate" label={t('pets.fields.birthDate')} isOptional />
        {birthDate !== '' && (
          <SwitchField
            control={control}
            name="isBirthDateEstimated"
            label={t('pets.fields.isBirthDateEstimated')}
          />
        )}
      </Column>
      <Column gap={0}>
        <SwitchField control={control} name="neutered" label={t('pets.fields.neutered')} />
        {neutered && (
          <DateField control={control} name="neuterDate" label={t('pets.fields.neuterDate')} isOptional />
        )}
      </Column>
      <FieldPair>
        <TextField control={control} name="chipNo" label={t('pets.fields.chipNo')} autoCorrect={false} />
        <NumberField control={control} name="dailyFeedG" label={t('pets.fields.dailyFeedG')} unit="g" />
      </FieldPair>
      {canChangeStatus && (
        <SegmentField
          control={control}
          name="status"
          label={t('pets.fields.status')}
          options={statuses.map((value) => ({ value, label: t(`pets.statuses.${value}`) }))}
        />
      )}
      {isOwner && status === 'deceased' && (
        <DateField control={control} name="deathDate" label={t('pets.fields.deathDate')} />
      )}
      <TextField control={control} name="allergies" label={t('pets.fields.allergies')} />
      <TextField control={control} name="vetContact" label={t('pets.fields.vetContact')} />
      {pet && isOwner && <DeletePetButton pet={pet} />}
    </FormSheet>
  );
}
