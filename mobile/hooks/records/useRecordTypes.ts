import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listBuiltInOptions, toCustomOption, type RecordTypeOption } from '@/lib/records/recordTypes';
import { selectDeletedEntities } from '@/redux/selectors/entities';
import { useEntities } from '../useEntities';
import { useStoreSelector } from '../useSession';
import { useUnits } from '../useUnits';

export interface RecordTypes {
  /** Built-in types, then custom ones by name, archived ones included. */
  options: RecordTypeOption[];
  getType: (typeId: string) => RecordTypeOption;
}

export function useRecordTypes(): RecordTypes {
  const { t } = useTranslation();
  const userId = useStoreSelector((state) => state.account.user.id);
  const units = useUnits();
  const liveTypes = useEntities('recordType');
  const deletedOwnTypes = useStoreSelector((state) => selectDeletedEntities(state, 'recordType', userId));

  return useMemo(() => {
    // The user's own rows come last, so that they override the copies in pets' spaces, which lag offline.
    const customTypes = [
      ...liveTypes.filter(({ space }) => space !== userId),
      ...liveTypes.filter(({ space }) => space === userId),
      ...deletedOwnTypes,
    ];
    const customOptions = [...new Map(customTypes.map((type) => [type.id, toCustomOption(type)])).values()];
    const options = [
      ...listBuiltInOptions(t, units),
      ...customOptions.sort((left, right) => left.name.localeCompare(right.name)),
    ];
    const optionById = new Map(options.map((option) => [option.id, option]));
    return {
      options,
      // During a sync, a record can arrive a page before its type.
      getType: (id) =>
        optionById.get(id) ??
        toCustomOption({ id, name: t('records.quickAction'), hasValue: false, unit: null, archived: true }),
    };
  }, [liveTypes, deletedOwnTypes, userId, units, t]);
}
