import { SPECIES } from '@pawmanac/core/pets/options';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { useCatalog } from '@/hooks/useCatalog';
import { useStoreSelector } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import type { ScreenProps } from '@/lib/features';
import { listBreedSummaries } from '@/lib/health/breedDisplay';
import { formatBreed, searchBreeds } from '@/lib/pets/breeds';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { selectIsOffline } from '@/redux/selectors/sync';
import { PageList } from '../../lists/PageList';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { SearchInput } from '../../ui/Input';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { LoadingRows } from '../../ui/LoadingRows';
import { StackPage } from '../../ui/Page';
import { Typography } from '../../ui/Typography';

function ListNotice({ isLoaded, hasResults }: { isLoaded: boolean; hasResults: boolean }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useStoreSelector(selectIsOffline);
  if (!isLoaded && isOffline)
    return (
      <EmptyNotice
        icon="cloud-off-outline"
        title={t('sync.status.offline')}
        message={t('breedWeights.offline')}
      />
    );
  if (!isLoaded) return <LoadingRows />;
  if (!hasResults)
    return (
      <EmptyNotice icon="magnify" title={t('records.noMatchTitle')} message={t('breedWeights.noMatch')} />
    );
  return (
    <Typography variant="caption" color="muted">
      {t('breedWeights.disclaimer')}
    </Typography>
  );
}

export function BreedWeightsView({ route }: ScreenProps<'BreedWeights'>): ReactNode {
  const { t } = useTranslation();
  const { weightUnit } = useUnits();
  const references = useCatalog('weight-refs');
  const [query, setQuery] = useState('');
  const [chosenSpecies, setChosenSpecies] = useState(route.params?.species);
  const breeds = useMemo(() => listBreedSummaries(references ?? [], weightUnit), [references, weightUnit]);
  const listedSpecies = SPECIES.filter((value) => breeds.some((breed) => breed.species === value));
  const species = listedSpecies.find((listed) => listed === chosenSpecies);
  const results = searchBreeds(
    breeds.filter((breed) => !species || breed.species === species),
    query,
    ({ breed }) => breed,
  );

  return (
    <StackPage title={t('breedWeights.title')}>
      <Column gap={SPACING.xs} style={styles.toolbar}>
        <SearchInput label={t('breedWeights.search')} value={query} onChange={setQuery} />
        <ChipFilter
          label={t('pets.fields.species')}
          options={[
            { value: undefined, label: t('labels.all') },
            ...listedSpecies.map((value) => ({
              value,
              label: t(`pets.species.${value}`),
              icon: SPECIES_ICONS[value],
            })),
          ]}
          value={species}
          onChange={setChosenSpecies}
        />
      </Column>
      <PageList
        header={<ListNotice isLoaded={references !== undefined} hasResults={results.length > 0} />}
        items={results}
        getKey={(breed) => `${breed.species}/${breed.breed}`}
        renderRow={(breed) => (
          <ListRow title={formatBreed(breed.breed)} caption={breed.details} value={breed.weight} />
        )}
        keyboardDismissMode="on-drag"
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingTop: ROW_GAP, paddingHorizontal: SPACING.md } });
