import { calculateBill } from '@pawmanac/core/kitchen/prices';
import { sumGrams } from '@pawmanac/core/kitchen/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/lib/features';
import { formatInstant } from '@/lib/format';
import { formatGrams, formatLineCost } from '@/lib/kitchen/display';
import { DeleteEntryButton } from '../../sheets/DeleteEntryButton';
import { Sheet } from '../../sheets/Sheet';
import { Section } from '../../ui/Section';
import { FigureRow } from '../FigureRow';
import { BillCard } from '../recipes/BillCard';

export function BatchSheet({ batch }: SheetProps['batch']): ReactNode {
  const { t } = useTranslation();
  const { lines, servings, currency } = batch;
  const bill = calculateBill(lines, servings);
  return (
    <Sheet icon="pot-steam" title={batch.name}>
      <BillCard bill={bill} currency={currency} servings={servings} totalGrams={sumGrams(lines)} />
      <Section title={formatInstant(batch.at, 'dateTime')}>
        {lines.map(({ name, grams }, index) => (
          <FigureRow
            key={index}
            label={name}
            caption={formatGrams(grams)}
            value={formatLineCost(bill.lineCosts[index], currency)}
          />
        ))}
      </Section>
      <DeleteEntryButton
        entity={batch}
        label={t('kitchen.batches.undo')}
        message={t('kitchen.batches.undone')}
      />
    </Sheet>
  );
}
