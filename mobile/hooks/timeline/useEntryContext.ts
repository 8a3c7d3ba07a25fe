import { canChangeRow } from '@pawmanac/core/sync/permissions';
import { useMemo } from 'react';
import { joinDetails } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { selectHasOtherAuthors, selectRole } from '@/redux/selectors/account';
import { usePets } from '../useEntities';
import { getAuthorName } from '../useMembers';
import { useStoreSelector } from '../useSession';

export interface EntryContext {
  /** The pet's name if `showsPetName`, and the author's if the pet is or was shared. */
  getCaption: (entry: TimelineEntry) => string;
  canChange: (entry: TimelineEntry) => boolean;
}

/** What the timeline's rows need from the store, with one subscription for all of them. */
export function useEntryContext(showsPetName: boolean): EntryContext {
  const pets = usePets();
  const account = useStoreSelector((state) => state.account);
  return useMemo(
    () => ({
      getCaption: ({ space, authorId }) =>
        joinDetails([
          showsPetName && pets.find(({ id }) => id === space)?.name,
          selectHasOtherAuthors({ account }, space) && getAuthorName(account, authorId, i18n.t),
        ]),
      canChange: (entry) => canChangeRow(entry, account.user.id, selectRole({ account }, entry.space)),
    }),
    [pets, account, showsPetName],
  );
}
