import { joinDetails } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { selectHasOtherAuthors } from '@/redux/selectors/account';
import { selectPets } from '@/redux/selectors/entities';
import { getAuthorName } from '../useMembers';
import { useStoreSelector } from '../useSession';

/** The pet's name if `showsPetName`, and the author's if the pet is or was shared. */
export function useEntryCaption({ space, authorId }: TimelineEntry, showsPetName: boolean): string {
  return useStoreSelector((state) =>
    joinDetails([
      showsPetName && selectPets(state).find(({ id }) => id === space)?.name,
      selectHasOtherAuthors(state, space) && getAuthorName(state.account, authorId, i18n.t),
    ]),
  );
}
