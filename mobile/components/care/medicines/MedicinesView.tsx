import { isPaused } from '@pawmanac/core/care/careState';
import { isCourseFinished } from '@pawmanac/core/care/supply';
import { groupBy } from '@pawmanac/core/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivingPets } from '@/hooks/care/useLivingPets';
import { useAddPet } from '@/hooks/pets/usePetActions';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities, usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { selectIsCareLoaded } from '@/redux/selectors/care';
import { PetFilter } from '../../pets/PetFilter';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { LoadingRows } from '../../ui/LoadingRows';
import { PageScroll, StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Section } from '../../ui/Section';
import { MedicineRow } from './MedicineRow';

const SECTION_NAMES = ['current', 'paused', 'finished'] as const;

function NoMedicinesNotice(): ReactNode {
  const { t } = useTranslation();
  const addPet = useAddPet();
  const hasLivingPet = useLivingPets().length > 0;
  return (
    <EmptyNotice
      icon="pill"
      title={t('medicines.emptyTitle')}
      message={t(hasLivingPet ? 'medicines.emptyMessage' : 'medicines.noPetMessage')}
      action={hasLivingPet ? undefined : { label: t('pets.add'), onPress: addPet }}
    />
  );
}

function MedicineSections({ petId }: { petId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  const now = useCurrentMinute();
  const medicines = useEntities('medicine', petId);
  if (!useStoreSelector(selectIsCareLoaded)) return <LoadingRows />;
  if (medicines.length === 0) return <NoMedicinesNotice />;

  const medicinesBySection = groupBy(medicines, (medicine) => {
    if (isCourseFinished(medicine, now)) return 'finished';
    return isPaused({ pets }, medicine) ? 'paused' : 'current';
  });
  return SECTION_NAMES.filter((name) => medicinesBySection.has(name)).map((name) => (
    <Section key={name} title={t(`agenda.${name}`)}>
      {medicinesBySection.get(name)?.map((medicine) => (
        <MedicineRow key={medicine.id} medicine={medicine} />
      ))}
    </Section>
  ));
}

export function MedicinesView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const [petId, setPetId] = usePetFilter();
  const hasLivingPet = useLivingPets().length > 0;
  return (
    <StackPage title={t('medicines.title')}>
      <PageScroll>
        <PetFilter petId={petId} onChange={setPetId} />
        <MedicineSections petId={petId} />
      </PageScroll>
      {hasLivingPet && (
        <RoundButton
          variant="floating"
          icon="add"
          label={t('medicines.add')}
          onPress={() => openSheet('medicine', { petId })}
        />
      )}
    </StackPage>
  );
}
