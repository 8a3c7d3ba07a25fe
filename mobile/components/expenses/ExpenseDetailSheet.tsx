import type { Entity } from '@pawmanac/core/entities/entity';
import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useLedger, usePetNameLookup } from '@/hooks/expenses/useLedger';
import { useAuthorName } from '@/hooks/useMembers';
import { useCloseSheet, useOverlays } from '@/hooks/useOverlays';
import { useWrites } from '@/hooks/useWrites';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import type { SheetProps } from '@/lib/features';
import { formatCalendarDate, joinDetails } from '@/lib/format';
import { formatMoney } from '@/lib/money';
import { Sheet } from '../sheets/Sheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { PetBadge } from './PetBadge';

function ExpenseActions({ expense }: { expense: Entity<'expense'> }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const closeSheet = useCloseSheet();
  const { deleteWithUndo } = useWrites();

  function repeatExpense(): void {
    closeSheet();
    openSheet('expense', { template: expense });
  }

  return (
    <>
      <Button variant="secondary" icon="repeat" label={t('expenses.repeat')} onPress={repeatExpense} />
      <Row>
        <Button
          variant="dangerSoft"
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={() => void deleteWithUndo([expense], t('expenses.deleted'))}
          isFlexible
        />
        <Button
          icon="pencil"
          label={t('actions.edit')}
          onPress={() => openSheet('expense', { expense })}
          isFlexible
        />
      </Row>
    </>
  );
}

function ExpenseDetail({ entry }: { entry: LedgerEntry }): ReactNode {
  const { source, category, date, currency } = entry;
  const { t } = useTranslation();
  const getPetName = usePetNameLookup();
  const authorName = useAuthorName(source.authorId);
  const isOwn = source.type === 'expense';
  const portions = entry.portions
    .map((portion) => ({ ...portion, petName: getPetName(portion.petId) }))
    .sort((left, right) => left.petName.localeCompare(right.petName));
  return (
    <Sheet
      icon={getCategoryAppearance(category).icon}
      title={getCategoryName(t, category)}
      footer={isOwn && <ExpenseActions expense={source} />}
    >
      <Column gap={SPACING.xxs}>
        <Typography variant="display" color="heading">
          {formatMoney(entry.hundredths, currency)}
        </Typography>
        <Typography variant="caption" color="muted">
          {joinDetails([
            formatCalendarDate(date),
            isOwn ? t('expenses.paidByYou') : t('expenses.paidBy', { name: authorName }),
          ])}
        </Typography>
      </Column>
      {source.note ? <Typography selectable>{source.note}</Typography> : null}
      <Column gap={SPACING.sm}>
        {portions.map(({ petId, petName, hundredths }) => (
          <Row key={petId}>
            <PetBadge petId={petId} />
            <Column isFlexible>
              <Typography>{petName}</Typography>
            </Column>
            <Typography variant="strong">{formatMoney(hundredths, currency)}</Typography>
          </Row>
        ))}
      </Column>
      {!isOwn && <Banner message={t('expenses.readOnlyPortion')} />}
    </Sheet>
  );
}

/** Follows the live expense, and closes when it is deleted. */
export function ExpenseDetailSheet({ expenseId, spaceId }: SheetProps['expenseDetail']): ReactNode {
  const closeSheet = useCloseSheet();
  const entry = useLedger().find(({ source }) => source.id === expenseId && source.space === spaceId);
  useEffect(() => {
    if (!entry) closeSheet();
  }, [entry, closeSheet]);
  return entry && <ExpenseDetail entry={entry} />;
}
