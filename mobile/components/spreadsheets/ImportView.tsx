import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportRun } from '@/hooks/spreadsheets/useImportRun';
import { useSpreadsheetFile } from '@/hooks/spreadsheets/useSpreadsheetFile';
import { StackPage } from '../ui/Page';
import { ChooseFileStep } from './ChooseFileStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

function ImportSteps(): ReactNode {
  const { file, error, isReading, chooseFile, changeOptions, closeFile } = useSpreadsheetFile();
  const { run, startImport, undoImport, clearRun } = useImportRun();

  function restartImport(): void {
    closeFile();
    clearRun();
  }

  if (!file) return <ChooseFileStep error={error} isReading={isReading} onChooseFile={chooseFile} />;
  if (!run)
    return (
      <ReviewStep
        file={file}
        onChooseFile={chooseFile}
        onChangeOptions={changeOptions}
        onImport={(plan) => void startImport(plan)}
      />
    );
  if (run.status !== 'finished') return <ProgressStep {...run} />;
  return (
    <ResultStep
      finished={run}
      onUndo={() => void undoImport(run)}
      onRetry={clearRun}
      onRestart={restartImport}
    />
  );
}

export function ImportView(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackPage title={t('spreadsheets.import.title')}>
      <ImportSteps />
    </StackPage>
  );
}
