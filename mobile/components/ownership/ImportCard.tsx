import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TopicCard } from './TopicCard';
import { TransferProgress } from './TransferProgress';

interface ImportCardProps {
  /** From 0 to 1 while a file is uploaded and checked. */
  uploadProgress: number | undefined;
  error: string | undefined;
  onChoose: () => void;
  onCancel: () => void;
}

export function ImportCard({ uploadProgress, error, onChoose, onCancel }: ImportCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TopicCard
      icon="archive-arrow-up"
      tone="measure"
      title={t('archive.import.title')}
      text={t('archive.import.text')}
    >
      {error ? <Banner tone="danger" message={error} /> : null}
      {uploadProgress === undefined ? (
        <Button
          variant="secondary"
          icon="folder-open-outline"
          label={t('archive.import.choose')}
          onPress={onChoose}
        />
      ) : (
        <>
          <TransferProgress
            label={uploadProgress < 1 ? t('archive.import.uploading') : t('archive.import.checking')}
            progress={uploadProgress}
          />
          <Button variant="plain" label={t('actions.cancel')} onPress={onCancel} isCompact />
        </>
      )}
    </TopicCard>
  );
}
