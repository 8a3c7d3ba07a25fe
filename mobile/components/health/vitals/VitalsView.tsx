import type { Entity } from '@pawmanac/core/entities/entity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useVitalTypes } from '@/hooks/health/useVitalTypes';
import { useEntities } from '@/hooks/useEntities';
import type { ScreenProps } from '@/lib/features';
import { MissingPetView } from '../../pets/MissingPetView';
import { ChipFilter } from '../../ui/Chip';
import { StackPage } from '../../ui/Page';
import { Tag } from '../../ui/Tag';
import { VitalHistory } from './VitalHistory';

function PetVitals({
  pet,
  linkedTypeId,
}: {
  pet: Entity<'pet'>;
  linkedTypeId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const vitalTypes = useVitalTypes(pet.id);
  const [chosenTypeId, setChosenTypeId] = useState<string>();
  // The linked type comes first, so that its chip is in view.
  const types = [
    ...vitalTypes.filter(({ id }) => id === linkedTypeId),
    ...vitalTypes.filter(({ id }) => id !== linkedTypeId),
  ];
  const type = types.find(({ id }) => id === chosenTypeId) ?? types[0];
  return (
    <StackPage title={t('vitals.title')} details={<Tag icon="paw" label={pet.name} />}>
      <View style={styles.toolbar}>
        <ChipFilter
          label={t('records.fields.type')}
          options={types.map(({ id, name, icon, tone }) => ({ value: id, label: name, icon, tone }))}
          value={type?.id}
          onChange={setChosenTypeId}
        />
      </View>
      {type && <VitalHistory key={type.id} pet={pet} type={type} />}
    </StackPage>
  );
}

export function VitalsView({ route: { params } }: ScreenProps<'Vitals'>): ReactNode {
  const [pet] = useEntities('pet', params.petId);
  return pet ? <PetVitals key={params.typeId} pet={pet} linkedTypeId={params.typeId} /> : <MissingPetView />;
}

const styles = StyleSheet.create({ toolbar: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md } });
