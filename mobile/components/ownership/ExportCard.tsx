import { MEGABYTE } from '@pawmanac/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveExport } from '@/hooks/ownership/useArchiveExport';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { formatNumber } from '@/lib/format';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { TopicCard } from './TopicCard';

export function ExportCard({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { status, byteCount, exportArchive, cancelExport } = useArchiveExport();
  const { waitingCount, notSavedCount } = useSyncStatus();
  const unsentCount = waitingCount + notSavedCount;
  const isExporting = status === 'exporting';
  return (
    <TopicCard icon="archive-arrow-down" title={title} text={t('archive.export.text')}>
      {unsentCount > 0 && (
        <Banner tone="warning" message={t('archive.export.unsent', { count: unsentCount })} />
      )}
      {status === 'failed' && <Banner tone="danger" message={t('archive.export.failed')} />}
      {status === 'done' && <Banner tone="brand" message={t('archive.export.done')} />}
      <Button
        icon="download-outline"
        label={
          isExporting
            ? t('archive.export.progress', { megabytes: formatNumber(byteCount / MEGABYTE, 0) })
            : t('archive.export.action')
        }
        isBusy={isExporting}
        onPress={() => void exportArchive()}
      />
      {isExporting && <Button variant="plain" label={t('actions.cancel')} onPress={cancelExport} isCompact />}
    </TopicCard>
  );
}
