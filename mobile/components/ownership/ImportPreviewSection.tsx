import type { ArchivePreview } from '@pawmanac/core/archive/protocol';
import { LIMITS } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePetSelection } from '@/hooks/ownership/usePetSelection';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useSession';
import { formatInstant } from '@/lib/format';
import { selectIsPremium } from '@/redux/selectors/account';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { ArchiveCountsCard } from './ArchiveCountsCard';
import { TransferProgress } from './TransferProgress';

interface ImportPreviewSectionProps {
  preview: ArchivePreview;
  /** From 0 to 1 while the import runs. */
  importProgress: number | undefined;
  error: string | undefined;
  onImport: (petIds: string[]) => void;
  onCancel: () => void;
}

export function ImportPreviewSection({
  preview,
  importProgress,
  error,
  onImport,
  onCancel,
}: ImportPreviewSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useStoreSelector(selectIsPremium);
  const { exportedAt, pets, entryCount, mediaCount, videoCount } = preview;
  const { selectedIds, setPetSelected, canImportAllPets, isOverLimit } = usePetSelection(pets);
  const sortedPets = [...pets].sort((left, right) => left.name.localeCompare(right.name));
  const paywallAction = { label: t('paywall.title'), onPress: () => navigation.navigate('Paywall') };
  return (
    <>
      <ArchiveCountsCard
        title={t('archive.preview.title', { date: formatInstant(exportedAt, 'date') })}
        petCount={pets.length}
        entryCount={entryCount}
        mediaCount={mediaCount}
      />
      {importProgress === undefined ? (
        <>
          {pets.length > 0 && (
            <Section title={t('archive.preview.pets')}>
              <Card>
                {sortedPets.map(({ id, name, isInDiary }) => (
                  <SwitchRow
                    key={id}
                    label={name}
                    hint={isInDiary ? t('archive.preview.inDiary') : undefined}
                    isOn={selectedIds.includes(id)}
                    onChange={(isOn) => setPetSelected(id, isOn)}
                  />
                ))}
              </Card>
            </Section>
          )}
          {!canImportAllPets && (
            <Banner
              tone={isOverLimit ? 'danger' : 'warning'}
              message={t('archive.preview.petLimit', { limit: LIMITS.freePets })}
              action={paywallAction}
            />
          )}
          {!isPremium && videoCount > 0 && (
            <Banner
              tone="warning"
              message={t('archive.deferredVideos', { count: videoCount })}
              action={paywallAction}
            />
          )}
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            label={t('archive.preview.action')}
            onPress={() => onImport(selectedIds)}
            isDisabled={isOverLimit}
          />
          <Button variant="plain" label={t('archive.import.chooseAnother')} onPress={onCancel} isCompact />
        </>
      ) : (
        <Card>
          <TransferProgress label={t('archive.import.importing')} progress={importProgress} />
        </Card>
      )}
    </>
  );
}
