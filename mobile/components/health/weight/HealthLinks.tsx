import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ActionTile } from '../../ui/ActionTile';
import { Column, Row } from '../../ui/Layout';

export function HealthLinks({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <ActionTile
          label={t('vitals.title')}
          icon="heart-pulse"
          tone="measure"
          onPress={() => navigation.navigate('Vitals', { petId: pet.id })}
        />
      </Column>
      <Column isFlexible>
        <ActionTile
          label={t('litter.link')}
          icon="scale"
          tone="measure"
          onPress={() => navigation.navigate('Litter')}
        />
      </Column>
      <Column isFlexible>
        <ActionTile
          label={t('breedWeights.link')}
          icon="book-search"
          tone="brand"
          onPress={() => navigation.navigate('BreedWeights', { species: pet.species })}
        />
      </Column>
    </Row>
  );
}
