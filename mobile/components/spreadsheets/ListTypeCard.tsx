import { matchColumns } from '@pawmanac/core/spreadsheets/columns';
import { LIST_TYPES } from '@pawmanac/core/spreadsheets/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpreadsheetFile } from '@/hooks/spreadsheets/useSpreadsheetFile';
import { useOverlays } from '@/hooks/useOverlays';
import { LIST_APPEARANCES } from '@/lib/spreadsheets/lists';
import { MappingCard, MappingRow } from './MappingRow';
import type { OptionsSectionProps } from './sectionProps';

interface ListTypeCardProps extends Pick<OptionsSectionProps, 'onChange'> {
  file: SpreadsheetFile;
}

/** The list that was inferred from the file's header, which a tap corrects. */
export function ListTypeCard({
  file: { table, vocabularies, options },
  onChange,
}: ListTypeCardProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();

  function selectList(value: string): void {
    const listType = LIST_TYPES.find((candidate) => candidate === value);
    if (!listType || listType === options.listType) return;
    onChange({ listType, columns: matchColumns(table.header, listType, vocabularies), corrections: [] });
  }

  function chooseList(): void {
    openSheet('importChoice', {
      title: t('spreadsheets.review.listType'),
      options: LIST_TYPES.map((value) => ({
        value,
        label: t(`spreadsheets.lists.${value}`),
        ...LIST_APPEARANCES[value],
      })),
      selected: options.listType,
      onSelect: selectList,
    });
  }

  return (
    <MappingCard>
      <MappingRow
        name={t('spreadsheets.review.listType')}
        value={t(`spreadsheets.lists.${options.listType}`)}
        onPress={chooseList}
      />
    </MappingCard>
  );
}
