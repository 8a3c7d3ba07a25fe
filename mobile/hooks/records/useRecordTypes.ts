import type { Entity } from '@pawmanac/core/entities/entity';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import { lruMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { i18n } from '@/lib/i18n';
import { listBuiltInOptions, toCustomOption, type RecordTypes } from '@/lib/records/recordTypes';
import { selectDeletedEntities } from '@/redux/selectors/entities';
import { useEntities } from '../useEntities';
import { useStoreSelector } from '../useSession';
import { useUnits } from '../useUnits';

function buildRecordTypes(
  liveTypes: readonly Entity<'recordType'>[],
  deletedOwnTypes: readonly Entity<'recordType'>[],
  userId: string,
  units: UnitPreferences,
  language: string,
): RecordTypes {
  const t = i18n.getFixedT(language);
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
}

/** Every screen gets the same object, so that they share the timeline's search index. */
const getSharedRecordTypes = lruMemoize(buildRecordTypes, shallowEqual);

export function useRecordTypes(): RecordTypes {
  const { language } = useTranslation().i18n;
  const userId = useStoreSelector((state) => state.account.user.id);
  const units = useUnits();
  const liveTypes = useEntities('recordType');
  const deletedOwnTypes = useStoreSelector((state) => selectDeletedEntities(state, 'recordType', userId));
  return getSharedRecordTypes(liveTypes, deletedOwnTypes, userId, units, language);
}
