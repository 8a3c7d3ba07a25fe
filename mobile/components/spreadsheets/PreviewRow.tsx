import { MEASURES } from '@pawmanac/core/health/measurements';
import { toHundredths } from '@pawmanac/core/money/amount';
import type { ImportPlan, ReadableRow } from '@pawmanac/core/spreadsheets/planImport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordTypes } from '@/hooks/records/useRecordTypes';
import { useCurrency } from '@/hooks/useCurrency';
import { useEntities } from '@/hooks/useEntities';
import { useUnits } from '@/hooks/useUnits';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import { formatCalendarDate, formatInstant, joinDetails } from '@/lib/format';
import { formatMeasure, formatMeasuredAt } from '@/lib/health/display';
import { formatMoney } from '@/lib/money';
import { formatRecordValue } from '@/lib/records/display';
import { LIST_APPEARANCES } from '@/lib/spreadsheets/lists';
import { ListRow } from '../ui/ListRow';

interface PreviewRowProps extends Pick<ImportPlan, 'newTypeNameById'> {
  row: ReadableRow;
}

/** The entry that a row of the file becomes. */
export function PreviewRow({ row: { entry }, newTypeNameById }: PreviewRowProps): ReactNode {
  const { type, space, data } = entry;
  const { t } = useTranslation();
  const [pet] = useEntities('pet', space);
  const currency = useCurrency();
  const units = useUnits();
  const { getType } = useRecordTypes();

  switch (type) {
    case 'expense':
      return (
        <ListRow
          {...getCategoryAppearance(data.category)}
          title={getCategoryName(t, data.category)}
          caption={joinDetails([
            formatCalendarDate(data.date),
            Object.values(data.petNames).join(t('expenses.nameSeparator')),
            data.note,
          ])}
          value={formatMoney(toHundredths(data.amount), data.currency ?? currency)}
        />
      );
    case 'measurement':
      return (
        <ListRow
          {...LIST_APPEARANCES.measurement}
          title={joinDetails(MEASURES.map((measure) => formatMeasure(measure, data[measure], units)))}
          caption={joinDetails([formatMeasuredAt(data), pet?.name])}
        />
      );
    case 'record': {
      const recordType = getType(data.typeId);
      return (
        <ListRow
          icon={recordType.icon}
          tone={recordType.tone}
          title={joinDetails([
            newTypeNameById.get(data.typeId) ?? recordType.name,
            formatRecordValue(data, recordType),
          ])}
          caption={joinDetails([formatInstant(data.at, 'dateTime'), pet?.name, data.text])}
        />
      );
    }
  }
}
