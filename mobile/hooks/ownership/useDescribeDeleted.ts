import {
  describeDeleted,
  type DeletedDescription,
  type RestorableEntity,
} from '@/lib/ownership/describeDeleted';
import { useCurrency } from '../expenses/useCurrency';
import { useUnits } from '../health/useUnits';
import { useRecordTypes } from '../records/useRecordTypes';
import { useEntities, usePets } from '../useEntities';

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
