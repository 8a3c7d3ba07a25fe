import type { Entity } from '@pawmanac/core/entities/entity';
import { canChangeRow } from '@pawmanac/core/sync/permissions';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { selectHasOtherAuthors, selectRole } from '@/redux/selectors/account';
import type { RootState } from '@/redux/store';
import { useStoreSelector } from './useSession';

export function useIsOwner(spaceId: string | undefined): boolean {
  return useStoreSelector((state) => spaceId === undefined || selectRole(state, spaceId) === 'owner');
}

export function useCanChange(entity: Entity): boolean {
  return useStoreSelector((state) =>
    canChangeRow(entity, state.account.user.id, selectRole(state, entity.space)),
  );
}

export function useHasOtherAuthors(spaceId: string): boolean {
  return useStoreSelector((state) => selectHasOtherAuthors(state, spaceId));
}

export function getAuthorName(
  { user, members }: RootState['account'],
  authorId: string,
  t: TFunction,
): string {
  if (authorId === user.id) return t('authors.you');
  const member = members.find(({ userId }) => userId === authorId);
  return member ? member.displayName || t('authors.unnamed') : t('authors.unknown');
}

export function useAuthorName(authorId: string): string {
  const { t } = useTranslation();
  return useStoreSelector((state) => getAuthorName(state.account, authorId, t));
}
