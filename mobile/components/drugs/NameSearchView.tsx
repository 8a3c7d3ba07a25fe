import type { CatalogItem } from '@pawmanac/core/catalogs/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useDrugSearch } from '@/hooks/drugs/useDrugSearch';
import { useStoreSelector } from '@/hooks/useSession';
import { formatLabelSpecies } from '@/lib/drugs/display';
import { joinDetails } from '@/lib/format';
import { selectIsOffline } from '@/redux/selectors/sync';
import { PageList } from '../lists/PageList';
import { EmptyNotice } from '../ui/EmptyNotice';
import { SearchInput } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll } from '../ui/Page';
import { RoundButton } from '../ui/RoundButton';
import { DrugDetails } from './DrugDetails';

type Drug = CatalogItem<'drugs'>;

function DrugList({
  drugs,
  onSelect,
}: {
  drugs: readonly Drug[];
  onSelect: (drug: Drug) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <PageList
      items={drugs}
      getKey={({ id }) => id}
      keyboardDismissMode="on-drag"
      emptyNotice={
        <EmptyNotice icon="magnify" title={t('drugs.notFound.title')} message={t('drugs.notFound.byName')} />
      }
      renderRow={(drug) => (
        <ListRow
          icon="pill"
          tone="medicine"
          title={drug.name}
          caption={joinDetails([formatLabelSpecies(drug.species), drug.ingredient])}
          onPress={() => onSelect(drug)}
        />
      )}
    />
  );
}

function CatalogPlaceholder(): ReactNode {
  const { t } = useTranslation();
  if (!useStoreSelector(selectIsOffline)) return <LoadingRows />;
  return (
    <EmptyNotice
      icon="cloud-off-outline"
      title={t('drugs.offline.title')}
      message={t('drugs.offline.noCatalog')}
    />
  );
}

export function NameSearchView(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedDrug, setSelectedDrug] = useState<Drug>();
  const drugs = useDrugSearch(query);

  function changeQuery(text: string): void {
    setQuery(text);
    setSelectedDrug(undefined);
  }

  function selectDrug(drug: Drug): void {
    Keyboard.dismiss();
    setSelectedDrug(drug);
  }

  return (
    <>
      <Row style={styles.search}>
        {selectedDrug && (
          <RoundButton
            icon="arrow-back"
            label={t('drugs.backToResults')}
            onPress={() => setSelectedDrug(undefined)}
          />
        )}
        <Column isFlexible>
          <SearchInput label={t('drugs.searchLabel')} value={query} onChange={changeQuery} />
        </Column>
      </Row>
      {drugs && !selectedDrug ? (
        <DrugList drugs={drugs} onSelect={selectDrug} />
      ) : (
        <PageScroll>{selectedDrug ? <DrugDetails drug={selectedDrug} /> : <CatalogPlaceholder />}</PageScroll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
