import type { ListType } from '@pawmanac/core/spreadsheets/columns';
import {
  exportExpenses,
  exportMeasurements,
  exportRecords,
  type ExportContext,
} from '@pawmanac/core/spreadsheets/exportLists';
import { mapPetLabels } from '@pawmanac/core/spreadsheets/names';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '@/lib/expenses/categories';
import { selectEntities } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';
import { deviceFiles } from '@/services/files/deviceFiles';
import { useCurrency } from '../expenses/useCurrency';
import { usePetNameLookup } from '../expenses/useLedger';
import { useUnits } from '../health/useUnits';
import { useRecordTypes } from '../records/useRecordTypes';
import { useToday } from '../useClock';
import { usePets } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';

function writeList(state: RootState, listType: ListType, context: ExportContext): string {
  switch (listType) {
    case 'expense':
      return exportExpenses(selectEntities(state, listType), context);
    case 'measurement':
      return exportMeasurements(selectEntities(state, listType), context);
    case 'record':
      return exportRecords(selectEntities(state, listType), context);
  }
}

/** Returns a function that shares one list as a CSV file, and reports a failure in a toast. */
export function useExportList(): (listType: ListType) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useSession();
  const { showToast } = useOverlays();
  const today = useToday();
  const labelByPetId = mapPetLabels(usePets());
  const getPetName = usePetNameLookup();
  const context: ExportContext = {
    currency: useCurrency(),
    units: useUnits(),
    getColumnName: (field) => t(`spreadsheets.fields.${field}`),
    getPetLabel: (petId) => labelByPetId.get(petId) ?? getPetName(petId),
    getCategoryName: (category) => getCategoryName(t, category),
    getRecordType: useRecordTypes().getType,
  };

  return async (listType) => {
    const fileName = `${t('appName')} ${t(`spreadsheets.lists.${listType}`)} ${today}.csv`;
    try {
      await deviceFiles.shareText(writeList(store.getState(), listType, context), {
        fileName,
        mimeType: 'text/csv',
      });
    } catch {
      showToast({ message: t('spreadsheets.export.failed'), isError: true });
    }
  };
}
