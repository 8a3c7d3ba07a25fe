import type { ImportPlan, ReadableRow } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useIngredientLookup } from '@/hooks/kitchen/useIngredients';
import { usePricePreferences } from '@/hooks/kitchen/usePricePreferences';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useUnits } from '@/hooks/useUnits';
import { describeEntry } from '@/lib/spreadsheets/describeEntry';
import { ListRow } from '../ui/ListRow';

interface PreviewRowProps extends Pick<ImportPlan, 'newNameById'> {
  row: ReadableRow;
}

/** The entry that a row of the file becomes. */
export function PreviewRow({ row: { entry }, newNameById }: PreviewRowProps): ReactNode {
  const context = {
    ...usePricePreferences(),
    today: useToday(),
    units: useUnits(),
    petName: useEntities('pet', entry.space)[0]?.name,
    newNameById,
    getRecordType: useRecordTypes().getType,
    getIngredient: useIngredientLookup(),
  };
  return <ListRow {...describeEntry(entry, context)} />;
}
