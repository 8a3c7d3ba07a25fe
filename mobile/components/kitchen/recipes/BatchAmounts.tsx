import { calculateRecipeBill, sumGrams, type ResolvedLine } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrency } from '@/hooks/useCurrency';
import { joinDetails } from '@/lib/format';
import { formatBillCost, formatGrams } from '@/lib/kitchen/display';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { FigureRow } from '../FigureRow';

/** Previews scaled lines. `lines` is undefined if they would exceed the weight limit. */
export function BatchAmounts({
  lines,
  servings,
}: {
  lines: readonly ResolvedLine[] | undefined;
  servings: number;
}): ReactNode {
  const { t } = useTranslation();
  const currency = useCurrency();
  if (!lines) return <Banner tone="danger" message={t('kitchen.recipes.tooLarge')} />;
  const cost = formatBillCost(calculateRecipeBill(lines, servings, currency), 'batchCost', currency);
  return (
    <Section title={t('kitchen.recipes.batchAmounts')}>
      {lines.map(({ ingredient, grams }, index) => (
        <FigureRow key={index} label={ingredient.name} value={formatGrams(grams)} />
      ))}
      <FigureRow
        isTotal
        label={t('kitchen.recipes.total')}
        value={joinDetails([cost, formatGrams(sumGrams(lines))])}
      />
    </Section>
  );
}
