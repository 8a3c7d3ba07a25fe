import { listUnique } from '@pawmanac/core/collections';
import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { listLinesLacking } from '@pawmanac/core/kitchen/totals';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { joinNames } from '@/lib/kitchen/display';
import { selectIsOffline } from '@/redux/selectors/sync';
import { Banner } from '../ui/Banner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { LoadingRows } from '../ui/LoadingRows';

/** Stands in for a catalogue that the device does not have yet. */
export function CatalogPendingNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useStoreSelector(selectIsOffline)) return <LoadingRows />;
  return (
    <EmptyNotice
      icon="cloud-off-outline"
      title={t('kitchen.notDownloadedTitle')}
      message={t('kitchen.notDownloadedMessage')}
    />
  );
}

export function NoMatchNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyNotice icon="magnify" title={t('kitchen.noMatchTitle')} message={t('kitchen.noMatchMessage')} />
  );
}

/** An empty state that waits for the first sync, which may still bring entries. */
export function SyncedEmptyNotice(props: ComponentProps<typeof EmptyNotice>): ReactNode {
  return useArePetsLoading() ? <LoadingRows /> : <EmptyNotice {...props} />;
}

export function NoRecipesNotice(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <SyncedEmptyNotice
      icon="chef-hat"
      title={t('kitchen.recipes.emptyTitle')}
      message={t('kitchen.recipes.emptyMessage')}
      action={{ label: t('kitchen.recipes.add'), onPress: () => openSheet('recipe', {}) }}
    />
  );
}

/** Goes beside a portion that was worked out from `lines`. */
export function PartialEnergyBanner({ lines }: { lines: readonly ResolvedLine[] }): ReactNode {
  const { t } = useTranslation();
  const names = listLinesLacking(lines, 'kcalPer100g').map(({ ingredient }) => ingredient.name);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      message={t('kitchen.plan.partialEnergy', { names: joinNames(listUnique(names)) })}
    />
  );
}
