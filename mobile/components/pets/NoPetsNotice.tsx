import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddPet } from '@/hooks/pets/usePetActions';
import { EmptyNotice } from '../ui/EmptyNotice';

export function NoPetsNotice(): ReactNode {
  const { t } = useTranslation();
  const addPet = useAddPet();
  return (
    <EmptyNotice
      icon="paw"
      title={t('home.emptyTitle')}
      message={t('home.emptyMessage')}
      action={{ label: t('pets.add'), onPress: addPet }}
    />
  );
}
