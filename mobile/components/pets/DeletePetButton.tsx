import type { Entity } from '@pawmanac/core/entities/entity';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import { Button } from '../ui/Button';

export function DeletePetButton({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { requestConfirmation, closeAllSheets } = useOverlays();
  const { deleteWithUndo } = useWrites();

  async function deletePet(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete',
      title: t('pets.deleteTitle', { name: pet.name }),
      message: t('pets.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeAllSheets();
    navigation.dispatch(StackActions.popTo('Tabs'));
    await deleteWithUndo([pet], t('pets.deleted', { name: pet.name }));
  }

  return (
    <Button
      variant="dangerSoft"
      icon="trash-outline"
      label={t('pets.delete')}
      onPress={() => void deletePet()}
    />
  );
}
