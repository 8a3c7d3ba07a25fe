import type { ImportResult } from '@pawmanac/core/archive/protocol';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { ArchiveCountsCard } from './ArchiveCountsCard';

interface ImportResultSectionProps {
  result: ImportResult;
  onImportAnother: () => void;
}

export function ImportResultSection({ result, onImportAnother }: ImportResultSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addedPetCount, addedEntryCount, addedMediaCount, deferredVideoCount, refusedCount } = result;
  return (
    <>
      {Object.values(result).every((count) => count === 0) ? (
        <EmptyNotice
          icon="check-all"
          title={t('archive.result.nothingNewTitle')}
          message={t('archive.result.nothingNewMessage')}
        />
      ) : (
        <ArchiveCountsCard
          title={t('archive.result.title')}
          petCount={addedPetCount}
          entryCount={addedEntryCount}
          mediaCount={addedMediaCount}
        />
      )}
      {deferredVideoCount > 0 && (
        <Banner tone="warning" message={t('archive.deferredVideos', { count: deferredVideoCount })} />
      )}
      {refusedCount > 0 && (
        <Banner tone="danger" message={t('archive.result.refused', { count: refusedCount })} />
      )}
      <Button
        label={t('pets.goHome')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))}
      />
      <Button variant="plain" label={t('archive.import.chooseAnother')} onPress={onImportAnother} isCompact />
    </>
  );
}
