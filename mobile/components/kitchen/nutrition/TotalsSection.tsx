import { listUnique } from '@pawmanac/core/collections';
import { MACRO_FIELDS, type MacroField } from '@pawmanac/core/kitchen/nutrients';
import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { listLinesLacking, sumNutrient, type NutrientTotal } from '@pawmanac/core/kitchen/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '@/lib/format';
import { formatKcal, formatKnownAmount, joinNames } from '@/lib/kitchen/display';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Typography } from '../../ui/Typography';
import { FigureRow } from '../FigureRow';

function TotalRow({ field, total }: { field: MacroField; total: NutrientTotal }): ReactNode {
  const { t } = useTranslation();
  const amount =
    field === 'kcalPer100g'
      ? formatKcal(total.amount)
      : formatQuantity({ value: total.amount, unit: 'g' }, 1);
  return (
    <FigureRow
      label={t(`kitchen.nutrition.macros.${field}`)}
      value={formatKnownAmount(amount, total.amount, total.unknownGrams > 0)}
    />
  );
}

export function TotalsSection({ lines }: { lines: readonly ResolvedLine[] }): ReactNode {
  const { t } = useTranslation();
  const incompleteNames = listUnique(
    MACRO_FIELDS.flatMap((field) => listLinesLacking(lines, field)).map(({ ingredient }) => ingredient.name),
  );
  return (
    <Section title={t('kitchen.nutrition.wholeBatch')}>
      <Card>
        {MACRO_FIELDS.map((field) => (
          <TotalRow key={field} field={field} total={sumNutrient(lines, field)} />
        ))}
        {incompleteNames.length > 0 && (
          <Typography variant="caption" color="muted">
            {t('kitchen.nutrition.partialTotals', { names: joinNames(incompleteNames) })}
          </Typography>
        )}
      </Card>
    </Section>
  );
}
