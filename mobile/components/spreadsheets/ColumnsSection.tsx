import { listUnique } from '@pawmanac/core/collections';
import { findMissingField, listUnusedColumnNames } from '@pawmanac/core/spreadsheets/columns';
import type { ColumnField } from '@pawmanac/core/spreadsheets/fields';
import { getList } from '@pawmanac/core/spreadsheets/lists/registry';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { truncateCell } from '@/lib/spreadsheets/display';
import { getColumnName } from '@/lib/spreadsheets/vocabulary';
import { Banner } from '../ui/Banner';
import { Section } from '../ui/Section';
import { ExpandableList } from './ExpandableList';
import { MappingCard, MappingRow } from './MappingRow';
import type { OptionsSectionProps } from './sectionProps';

const NO_COLUMN = 'none';

export function ColumnsSection({
  header,
  options: { listType, columns },
  onChange,
}: OptionsSectionProps & { header: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const missingField = findMissingField(columns, listType);
  const { fields } = getList(listType);
  const mainFields = fields.filter((field) => columns[field] !== undefined || field === missingField);
  const columnNames = header.map(
    (name, index) => truncateCell(name) || t('spreadsheets.columns.unnamed', { number: index + 1 }),
  );
  const unusedNames = listUnusedColumnNames(header, columns).map(truncateCell);

  function chooseColumn(field: ColumnField): void {
    openSheet('importChoice', {
      title: t('spreadsheets.columns.choose', { field: getColumnName(field) }),
      options: [
        ...columnNames.map((label, index) => ({ value: String(index), label })),
        { value: NO_COLUMN, label: t('spreadsheets.columns.none') },
      ],
      selected: String(columns[field] ?? NO_COLUMN),
      onSelect: (value) =>
        onChange({ columns: { ...columns, [field]: value === NO_COLUMN ? undefined : Number(value) } }),
    });
  }

  function renderField(field: ColumnField): ReactElement {
    const rowProps = { name: getColumnName(field), onPress: () => chooseColumn(field) };
    const columnName = columnNames[columns[field] ?? -1];
    if (columnName) return <MappingRow key={field} {...rowProps} value={columnName} />;
    if (field === missingField)
      return (
        <MappingRow key={field} {...rowProps} value={t('spreadsheets.review.choose')} valueColor="error" />
      );
    return <MappingRow key={field} {...rowProps} value={t('spreadsheets.columns.none')} valueColor="muted" />;
  }

  return (
    <Section title={t('spreadsheets.columns.title')}>
      <MappingCard>
        <ExpandableList
          items={listUnique([...mainFields, ...fields])}
          initialCount={mainFields.length}
          renderItem={renderField}
        />
      </MappingCard>
      {unusedNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('spreadsheets.columns.unused', { names: unusedNames.join(t('expenses.nameSeparator')) })}
        />
      )}
    </Section>
  );
}
