import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useDrugLookup, type DrugLookup } from '@/hooks/drugs/useDrugLookup';
import { useStoreSelector } from '@/hooks/useSession';
import { selectIsOffline } from '@/redux/selectors/sync';
import { CodeScanner } from '../scanner/CodeScanner';
import { Banner } from '../ui/Banner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { LoadingRows } from '../ui/LoadingRows';
import { PageScroll } from '../ui/Page';
import { CodeEntryForm } from './CodeEntryForm';
import { DrugDetails } from './DrugDetails';
import { UnverifiedCodeCard } from './UnverifiedCodeCard';

interface LookupResultProps {
  lookup: DrugLookup;
  onRetry: () => void;
  onSearchByName: () => void;
}

function LookupResult({
  lookup: { status, drug, code, text, errorMessage },
  onRetry,
  onSearchByName,
}: LookupResultProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('actions.retry'), onPress: onRetry };
  if (status === 'loading') return <LoadingRows />;
  if (drug) return <DrugDetails drug={drug} code={code} />;
  if (errorMessage)
    return (
      <EmptyNotice
        icon="alert-circle-outline"
        title={t('drugs.failed')}
        message={errorMessage}
        action={retryAction}
      />
    );
  if (status === 'offline')
    return (
      <EmptyNotice
        icon="cloud-off-outline"
        title={t('drugs.offline.title')}
        message={t('drugs.offline.noMatch')}
        action={retryAction}
      />
    );
  return (
    <>
      <EmptyNotice
        icon="barcode-off"
        title={t('drugs.notFound.title')}
        message={t('drugs.notFound.byCode')}
        action={{ label: t('drugs.notFound.search'), onPress: onSearchByName }}
      />
      <UnverifiedCodeCard text={text} code={code} />
    </>
  );
}

export function CodeLookupView({ onSearchByName }: { onSearchByName: () => void }): ReactNode {
  const { t } = useTranslation();
  const { lookup, lookUpCode, clearLookup } = useDrugLookup();
  const isOffline = useStoreSelector(selectIsOffline);
  const usesSavedCatalog = lookup ? lookup.status === 'offline' && lookup.drug !== undefined : isOffline;
  return (
    <>
      <View style={styles.entry}>
        <CodeEntryForm onSubmit={(text) => void lookUpCode(text)} onScanAgain={lookup && clearLookup} />
      </View>
      {/* The key resets the scroll position for each result. */}
      <PageScroll key={lookup?.text}>
        {usesSavedCatalog && <Banner tone="warning" message={t('drugs.offline.banner')} />}
        {lookup ? (
          <LookupResult
            lookup={lookup}
            onRetry={() => void lookUpCode(lookup.text)}
            onSearchByName={onSearchByName}
          />
        ) : (
          <CodeScanner subject="drug" onScanned={(text) => void lookUpCode(text)} />
        )}
      </PageScroll>
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs } });
