import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FinishedImport } from '@/hooks/spreadsheets/useImportRun';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { PageScroll } from '../ui/Page';
import { SkippedRowsSection } from './PreviewSections';

interface ResultStepProps {
  finished: FinishedImport;
  onUndo: () => void;
  onRetry: () => void;
  onRestart: () => void;
}

export function ResultStep({
  finished: { plan, savedWrites, error },
  onUndo,
  onRetry,
  onRestart,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PageScroll>
      {error ? (
        <EmptyNotice icon="alert" title={t('spreadsheets.result.stopped')} message={error} />
      ) : (
        <EmptyNotice
          icon="check-bold"
          title={t('spreadsheets.result.title', { count: plan.newRows.length })}
          message={t('spreadsheets.result.message')}
        />
      )}
      <Column>
        {error ? (
          <Button label={t('actions.retry')} onPress={onRetry} />
        ) : (
          <Button label={t('actions.done')} onPress={() => navigation.goBack()} />
        )}
        <Button variant="secondary" label={t('spreadsheets.result.restart')} onPress={onRestart} />
        {savedWrites.length > 0 && (
          <Button
            variant="dangerSoft"
            icon="arrow-undo"
            label={t('spreadsheets.result.undo')}
            onPress={onUndo}
          />
        )}
      </Column>
      <SkippedRowsSection rows={plan.skippedRows} />
    </PageScroll>
  );
}
