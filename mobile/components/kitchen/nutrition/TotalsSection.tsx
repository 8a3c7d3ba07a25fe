import { listUnique } from '@pawmanac/core/collections';
import { MACRO_FIELDS, type MacroField } from '@pawmanac/core/kitchen/nutrients';
import type { ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import { listLinesLacking, sumNutrient, type NutrientTotal } from '@pawmanac/core/kitchen/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP } from '@/constants/tokens';
import { formatQuantity } from '@/lib/format';
import { formatKcal, formatLowerBound, joinNames } from '@/lib/kitchen/display';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Typography } from '../../ui/Typography';

function TotalTile({ field, total }: { field: MacroField; total: NutrientTotal }): ReactNode {
  const { t } = useTranslation();
  const amount =
    field === 'kcalPer100g'
      ? formatKcal(total.amount)
      : formatQuantity({ value: total.amount, unit: 'g' }, 1);
  return (
    <Column gap={0} style={styles.tile}>
      <Typography variant="overline" color="muted">
        {t(`kitchen.nutrition.macros.${field}`)}
      </Typography>
      <Typography variant="heading">
        {total.knownGrams === 0 ? t('kitchen.unknown') : formatLowerBound(amount, total.unknownGrams > 0)}
      </Typography>
    </Column>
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
        <Row gap={ROW_GAP} align="flex-start" isWrapping>
          {MACRO_FIELDS.map((field) => (
            <TotalTile key={field} field={field} total={sumNutrient(lines, field)} />
          ))}
        </Row>
        {incompleteNames.length > 0 && (
          <Typography variant="caption" color="muted">
            {t('kitchen.nutrition.partialTotals', { names: joinNames(incompleteNames) })}
          </Typography>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%' } });
