import { filterTaboos, sortToxicFirst } from '@pawmanac/core/kitchen/tabooMatcher';
import { searchTaboos } from '@pawmanac/core/kitchen/tabooSearch';
import { SPECIES, type Species } from '@pawmanac/core/pets/options';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTabooMatcher } from '@/hooks/kitchen/useTabooMatcher';
import { useCatalog } from '@/hooks/useCatalog';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { Banner } from '../../ui/Banner';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { SearchInput } from '../../ui/Input';
import { StackPage } from '../../ui/Page';
import { KitchenList } from '../KitchenList';
import { CatalogPendingNotice } from '../Notices';
import { TabooCard } from './TabooCard';

export function TaboosView(): ReactNode {
  const { t } = useTranslation();
  const taboos = useCatalog('taboos');
  const [query, setQuery] = useState('');
  const [species, setSpecies] = useState<Species>();
  const results = useMemo(
    () =>
      taboos
        ? searchTaboos(sortToxicFirst(filterTaboos(taboos, species)), query, getTabooMatcher(taboos, species))
        : [],
    [taboos, species, query],
  );
  const speciesOptions = SPECIES.filter((option) =>
    taboos?.some((taboo) => taboo.species.includes(option)),
  ).map((option) => ({
    value: option,
    label: t(`pets.species.${option}`),
    icon: SPECIES_ICONS[option],
  }));

  return (
    <StackPage title={t('kitchen.taboos.title')}>
      <KitchenList
        items={results}
        renderRow={(taboo) => <TabooCard taboo={taboo} />}
        scrollResetKey={`${species}/${query}`}
        controls={
          <>
            <SearchInput label={t('kitchen.taboos.search')} value={query} onChange={setQuery} />
            <ChipFilter<Species | undefined>
              label={t('pets.fields.species')}
              options={[{ value: undefined, label: t('labels.all') }, ...speciesOptions]}
              value={species}
              onChange={setSpecies}
            />
          </>
        }
        header={<Banner message={t('kitchen.taboos.advice')} />}
        emptyNotice={
          taboos ? (
            <EmptyNotice
              icon="help"
              title={t('kitchen.taboos.notListedTitle')}
              message={t('kitchen.taboos.notListedMessage')}
            />
          ) : (
            <CatalogPendingNotice />
          )
        }
      />
    </StackPage>
  );
}
