import {
  exportExpenses,
  exportMeasurements,
  exportRecords,
  type ExportContext,
} from '@pawmanac/core/spreadsheets/exportLists';
import { mapPetLabels } from '@pawmanac/core/spreadsheets/names';
import { useTranslation } from 'react-i18next';
import { getCategoryName } from '@/lib/expenses/categories';
import {
  exportCompletions,
  exportFeedLogs,
  exportIngredients,
  exportItems,
  exportReminders,
  type TableContext,
} from '@/lib/spreadsheets/exportTables';
import { getListName, type ExportListType } from '@/lib/spreadsheets/lists';
import { selectEntities } from '@/redux/selectors/entities';
import type { RootState } from '@/redux/store';
import { deviceFiles } from '@/services/files/deviceFiles';
import { usePetNameLookup } from '../expenses/useLedger';
import { useStock } from '../kitchen/useStock';
import { useRecordTypes } from '../records/useRecordTypes';
import { useToday } from '../useClock';
import { useCurrency } from '../useCurrency';
import { usePets } from '../useEntities';
import { getAuthorName } from '../useMembers';
import { useOverlays } from '../useOverlays';
import { useSession, useStoreSelector } from '../useSession';
import { useUnits } from '../useUnits';

function writeList(
  state: RootState,
  listType: ExportListType,
  context: ExportContext & TableContext,
): string {
  switch (listType) {
    case 'expense':
      return exportExpenses(selectEntities(state, listType), context);
    case 'measurement':
      return exportMeasurements(selectEntities(state, listType), context);
    case 'record':
      return exportRecords(selectEntities(state, listType), context);
    case 'feedLog':
      return exportFeedLogs(selectEntities(state, listType), context);
    case 'completion':
      return exportCompletions(selectEntities(state, listType), context);
    case 'reminder':
      return exportReminders(selectEntities(state, listType), context);
    case 'item':
      return exportItems(selectEntities(state, listType));
    case 'ingredient':
      return exportIngredients(selectEntities(state, listType), context);
  }
}

/** Returns a function that shares one list as a CSV file, and reports a failure in a toast. */
export function useExportList(): (listType: ExportListType) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useSession();
  const { showToast } = useOverlays();
  const today = useToday();
  const account = useStoreSelector((state) => state.account);
  const labelByPetId = mapPetLabels(usePets());
  const getPetName = usePetNameLookup();
  const context: ExportContext & TableContext = {
    currency: useCurrency(),
    units: useUnits(),
    stock: useStock(),
    getColumnName: (field) => t(`spreadsheets.fields.${field}`),
    getPetLabel: (spaceId) =>
      spaceId === account.user.id ? '' : (labelByPetId.get(spaceId) ?? getPetName(spaceId)),
    getAuthorName: (authorId) => getAuthorName(account, authorId, t),
    getCategoryName: (category) => getCategoryName(t, category),
    getRecordType: useRecordTypes().getType,
  };

  return async (listType) => {
    const fileName = `${t('appName')} ${getListName(t, listType)} ${today}.csv`;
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
