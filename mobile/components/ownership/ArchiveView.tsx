import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveImport } from '@/hooks/ownership/useArchiveImport';
import { PageScroll, StackPage } from '../ui/Page';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';
import { ImportPreviewSection } from './ImportPreviewSection';
import { ImportResultSection } from './ImportResultSection';

export function ArchiveView(): ReactNode {
  const { t } = useTranslation();
  const { state, progress, chooseArchive, importArchive, resetImport } = useArchiveImport();
  return (
    <StackPage title={t('archive.title')}>
      <PageScroll>
        {(state.step === 'choose' || state.step === 'uploading') && (
          <>
            <ExportCard title={t('archive.export.title')} />
            <ImportCard
              uploadProgress={state.step === 'uploading' ? progress : undefined}
              error={state.step === 'choose' ? state.error : undefined}
              onChoose={() => void chooseArchive()}
              onCancel={resetImport}
            />
          </>
        )}
        {state.step === 'preview' && (
          <ImportPreviewSection
            preview={state.preview}
            importProgress={state.isImporting ? progress : undefined}
            error={state.error}
            onImport={(petIds) => void importArchive(state.preview, petIds)}
            onCancel={resetImport}
          />
        )}
        {state.step === 'done' && <ImportResultSection result={state.result} onImportAnother={resetImport} />}
      </PageScroll>
    </StackPage>
  );
}
