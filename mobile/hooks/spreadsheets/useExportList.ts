import { exportList } from '@pawmanac/core/spreadsheets/exportList';
import type { ExportContext, ListType } from '@pawmanac/core/spreadsheets/model';
import { mapPetLabels } from '@pawmanac/core/spreadsheets/names';
import { useTranslation } from 'react-i18next';
import { getVocabulary } from '@/lib/spreadsheets/vocabulary';
import { deviceFiles } from '@/services/files/deviceFiles';
import { usePetNameLookup } from '../expenses/useLedger';
import { useIngredientLookup } from '../kitchen/useIngredients';
import { useRecordTypes } from '../records/useRecordTypes';
import { useToday } from '../useClock';
import { useCurrency } from '../useCurrency';
import { getAuthorName } from '../useMembers';
import { useOverlays } from '../useOverlays';
import { useSession } from '../useSession';
import { useUnits } from '../useUnits';
import { createDiarySnapshot } from './createDiarySnapshot';

/** Returns a function that shares one list as a CSV file, and reports a failure in a toast. */
export function useExportList(): (listType: ListType) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useSession();
  const { showToast } = useOverlays();
  const today = useToday();
  const currency = useCurrency();
  const units = useUnits();
  const getPetName = usePetNameLookup();
  const getRecordType = useRecordTypes().getType;
  const getIngredient = useIngredientLookup();

  function createContext(): ExportContext {
    const state = store.getState();
    const snapshot = createDiarySnapshot(state);
    const labelByPetId = mapPetLabels(snapshot.listEntities('pet'));
    return {
      ...snapshot,
      vocabulary: getVocabulary(),
      currency,
      units,
      getPetLabel: (spaceId) =>
        spaceId === snapshot.userId ? '' : (labelByPetId.get(spaceId) ?? getPetName(spaceId)),
      getAuthorName: (authorId) => getAuthorName(state.account, authorId, t),
      getRecordType,
      getIngredientName: (ingredientId) => getIngredient(ingredientId).name,
    };
  }

  return async (listType) => {
    const fileName = `${t('appName')} ${t(`spreadsheets.lists.${listType}`)} ${today}.csv`;
    try {
      await deviceFiles.shareText(exportList(listType, createContext()), { fileName, mimeType: 'text/csv' });
    } catch {
      showToast({ message: t('spreadsheets.export.failed'), isError: true });
    }
  };
}
