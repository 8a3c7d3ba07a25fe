import { expenseDefinitions } from '@pawmanac/core/expenses/schemas';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBudgets } from '@/hooks/expenses/useBudgets';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { useSheetForm } from '@/hooks/forms/useSheetForm';
import { useCurrency } from '@/hooks/useCurrency';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { useWrites } from '@/hooks/useWrites';
import { formatAmountField } from '@/lib/expenses/display';
import type { SheetProps } from '@/lib/features';
import { parseNumberField } from '@/lib/forms/numberField';
import { FormSheet } from '../sheets/FormSheet';
import { Button } from '../ui/Button';
import { AmountField } from './AmountField';

export function BudgetSheet({ petId }: SheetProps['budget']): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { createId, saveWrites, deleteWithUndo } = useWrites();
  const userId = useStoreSelector((state) => state.account.user.id);
  const getPetName = usePetNameLookup();
  const userCurrency = useCurrency();
  const budgets = useBudgets(petId);
  const [budget] = budgets;
  const form = useSheetForm({
    draftKey: `budget/${petId ?? 'all'}`,
    defaultValues: { amount: formatAmountField(budget?.amount), currency: budget?.currency ?? userCurrency },
    definition: expenseDefinitions.budget,
    toInput: ({ amount, currency }) => ({ petId, currency, amount: parseNumberField(amount) }),
    onSubmit: (data) =>
      saveWrites([
        budget
          ? buildEdit(budget, data)
          : buildCreate({ type: 'budget', space: userId, id: createId() }, data),
      ]),
  });

  function removeBudget(): void {
    closeSheet();
    void deleteWithUndo(budgets, t('expenses.budget.removed'));
  }

  return (
    <FormSheet form={form} icon="flag" title={t('expenses.budget.title')}>
      <AmountField
        control={form.control}
        name="amount"
        currencyName="currency"
        label={t('expenses.budget.amount')}
        hint={
          petId ? t('expenses.budget.petHint', { name: getPetName(petId) }) : t('expenses.budget.overallHint')
        }
        autoFocus
      />
      {budget && (
        <Button
          variant="dangerSoft"
          icon="trash-outline"
          label={t('expenses.budget.remove')}
          onPress={removeBudget}
        />
      )}
    </FormSheet>
  );
}
