import {
  describeDeleted,
  type DeletedDescription,
  type RestorableEntity,
} from '@/lib/ownership/describeDeleted';
import { useRecordTypes } from '../records/useRecordTypes';
import { useCurrency } from '../useCurrency';
import { useEntities, usePets } from '../useEntities';
import { useUnits } from '../useUnits';

export function useDescribeDeleted(): (entity: RestorableEntity) => DeletedDescription {
  const pets = usePets();
  const ingredients = useEntities('ingredient');
  const context = {
    getRecordType: useRecordTypes().getType,
    findPetName: (spaceId: string) => pets.find(({ id }) => id === spaceId)?.name,
    findIngredientName: (ingredientId: string) => ingredients.find(({ id }) => id === ingredientId)?.name,
    units: useUnits(),
    currency: useCurrency(),
  };
  return (entity) => describeDeleted(entity, context);
}
