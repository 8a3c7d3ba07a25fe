import { LIST_TYPES, type ListType } from '@pawmanac/core/spreadsheets/model';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useExportList } from '@/hooks/spreadsheets/useExportList';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { useEntities } from '@/hooks/useEntities';
import { LIST_APPEARANCES } from '@/lib/spreadsheets/lists';
import { Sheet } from '../sheets/Sheet';
import { HistoryBanner } from '../sync/HistoryBanner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

function ExportRow({ listType }: { listType: ListType }): ReactNode {
  const { t } = useTranslation();
  const exportList = useExportList();
  const isHistoryComplete = useIsHistoryComplete();
  const count = useEntities(listType).length;
  const name = t(`spreadsheets.lists.${listType}`);
  if (count === 0 && isHistoryComplete)
    return <ListRow {...LIST_APPEARANCES[listType]} title={name} caption={t('spreadsheets.export.empty')} />;
  return (
    <ListRow
      {...LIST_APPEARANCES[listType]}
      title={name}
      caption={t('spreadsheets.export.entryCount', { count })}
    >
      <Button
        variant="secondary"
        label={t('spreadsheets.export.action')}
        accessibilityLabel={t('spreadsheets.export.namedAction', { name })}
        onPress={() => void exportList(listType)}
        isDisabled={!isHistoryComplete}
        isCompact
      />
    </ListRow>
  );
}

export function ExportSheet(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet icon="table-arrow-right" title={t('spreadsheets.export.title')}>
      <HistoryBanner />
      <Column gap={SPACING.sm}>
        {LIST_TYPES.map((listType) => (
          <ExportRow key={listType} listType={listType} />
        ))}
      </Column>
      <Typography variant="caption" color="muted">
        {t('spreadsheets.export.hint')}
      </Typography>
    </Sheet>
  );
}
