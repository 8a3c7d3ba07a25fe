import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavePetOrder } from '@/hooks/pets/usePetActions';
import { usePets } from '@/hooks/useEntities';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { Sheet } from '../sheets/Sheet';
import { ListRow } from '../ui/ListRow';
import { RoundButton } from '../ui/RoundButton';
import { Typography } from '../ui/Typography';

/** Reordering without a drag gesture. */
export function ReorderPetsSheet(): ReactNode {
  const { t } = useTranslation();
  const pets = usePets();
  const savePetOrder = useSavePetOrder();

  function movePet(fromIndex: number, toIndex: number): void {
    const reordered = [...pets];
    const moved = reordered.splice(fromIndex, 1);
    reordered.splice(toIndex, 0, ...moved);
    savePetOrder(reordered);
  }

  return (
    <Sheet icon="swap-vertical" title={t('pets.reorder')}>
      <Typography color="muted">{t('pets.reorderHint')}</Typography>
      {pets.map(({ id, name, species }, index) => (
        <ListRow key={id} icon={SPECIES_ICONS[species]} title={name}>
          <RoundButton
            icon="arrow-up"
            label={t('pets.moveUp', { name })}
            isDisabled={index === 0}
            onPress={() => movePet(index, index - 1)}
          />
          <RoundButton
            icon="arrow-down"
            label={t('pets.moveDown', { name })}
            isDisabled={index === pets.length - 1}
            onPress={() => movePet(index, index + 1)}
          />
        </ListRow>
      ))}
    </Sheet>
  );
}
