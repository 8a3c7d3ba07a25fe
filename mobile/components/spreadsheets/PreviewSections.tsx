import type { ImportPlan, ReadableRow, SkippedRow } from '@pawmanac/core/spreadsheets/planImport';
import { groupSkippedRows } from '@pawmanac/core/spreadsheets/skippedGroups';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSkippedGroup } from '@/lib/spreadsheets/display';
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
        renderItem={(row, index) => <PreviewRow key={index} row={row} newNameById={plan.newNameById} />}
      />
    </Section>
  );
}

export function SkippedRowsSection({ rows }: { rows: readonly SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  const groups = useMemo(() => groupSkippedRows(rows), [rows]);
  if (groups.length === 0) return null;
  return (
    <Section title={t('spreadsheets.preview.skippedRows')}>
      <ExpandableList
        items={groups}
        renderItem={(group, index) => (
          <Banner
            key={index}
            tone={group.problem.code === 'totalsRow' ? 'neutral' : 'warning'}
            message={describeSkippedGroup(group)}
          />
        )}
      />
    </Section>
  );
}
