import type { ImportPlan, ReadableRow, SkippedRow } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRowProblem } from '@/lib/spreadsheets/display';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { ExpandableList } from './ExpandableList';
import { PreviewRow } from './PreviewRow';

interface ReadableRowsSectionProps {
  title: string;
  rows: readonly ReadableRow[];
  plan: ImportPlan;
}

export function ReadableRowsSection({ title, rows, plan }: ReadableRowsSectionProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <ExpandableList
        items={rows}
        renderItem={(row, index) => (
          <PreviewRow key={index} row={row} newTypeNameById={plan.newTypeNameById} />
        )}
      />
    </Section>
  );
}

export function SkippedRowsSection({ rows }: { rows: readonly SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Section title={t('spreadsheets.preview.skippedRows')}>
      <ExpandableList
        items={rows}
        renderItem={({ lineNumber, problem }) => (
          <Banner
            key={lineNumber}
            tone={problem.code === 'totalsRow' ? 'neutral' : 'warning'}
            message={t('spreadsheets.preview.lineProblem', {
              lineNumber,
              problem: describeRowProblem(problem),
            })}
          />
        )}
      />
    </Section>
  );
}
