import type { EntityData } from '@pawmanac/core/entities/schemas';
import { buildCreate } from '@pawmanac/core/sync/writes';
import { useEntities } from './useEntities';
import { useStoreSelector } from './useSession';
import { useWrites } from './useWrites';

type Settings = EntityData<'settings'>;

const DEFAULT_SETTINGS: Settings = {};

export function useSettings(): Settings {
  return useEntities('settings')[0] ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Settings) => void {
  const userId = useStoreSelector((state) => state.account.user.id);
  const { trySaveWrites } = useWrites();
  return (changes) =>
    void trySaveWrites([buildCreate({ type: 'settings', space: userId, id: userId }, changes)]);
}
