import { normalizeCategory } from '@pawmanac/core/expenses/categories';
import { expenseDefinitions } from '@pawmanac/core/expenses/schemas';
import { toPetFields } from '@pawmanac/core/expenses/writes';
import { buildCreate, buildEdit } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { resolveCategory } from '@/lib/expenses/categories';
import { formatAmountField } from '@/lib/expenses/display';
import type { SheetProps } from '@/lib/features';
import { parseNumberField } from '@/lib/forms/numberField';
import { useSheetForm, type SheetSubmission } from '../forms/useSheetForm';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { useDefaultPetId } from '../pets/useDefaultPetId';
import { useToday } from '../useClock';
import { useCurrency } from '../useCurrency';
import { useEntities, usePets } from '../useEntities';
import { useOverlays } from '../useOverlays';
import { useStoreSelector } from '../useSession';
import { useWrites } from '../useWrites';
import { useCategories } from './useCategories';
import { usePetNameLookup } from './useLedger';

export interface ExpenseFormValues {
  amount: string;
  currency: string;
  date: string;
  category: string;
  petIds: string[];
  note: string;
}

/** Those of `previousPetIds` that are still visible and alive, else the default pet. */
function useInitialPetIds(previousPetIds: readonly string[] = []): string[] {
  const pets = usePets();
  const defaultPetId = useDefaultPetId();
  const livingPetIds = previousPetIds.filter((petId) =>
    pets.some(({ id, status }) => id === petId && status !== 'deceased'),
  );
  return livingPetIds.length === 0 && defaultPetId ? [defaultPetId] : livingPetIds;
}

function useInitialValues({ expense, template, petId }: SheetProps['expense']): ExpenseFormValues {
  const today = useToday();
  const currency = useCurrency();
  const [latestExpense] = useEntities('expense');
  const initialPetIds = useInitialPetIds((template ?? latestExpense)?.petIds);
  const source = expense ?? template;
  return {
    amount: formatAmountField(source?.amount),
    currency: source?.currency ?? currency,
    date: expense?.date ?? today,
    category: normalizeCategory((source ?? latestExpense)?.category ?? 'food'),
    petIds: expense?.petIds ?? (petId ? [petId] : initialPetIds),
    note: source?.note ?? '',
  };
}

export function useExpenseForm(
  props: SheetProps['expense'],
): ValidatedForm<ExpenseFormValues> & SheetSubmission {
  const { expense, template, petId } = props;
  const { t } = useTranslation();
  const { createId, saveWrites } = useWrites();
  const { showToast } = useOverlays();
  const userId = useStoreSelector((state) => state.account.user.id);
  const categories = useCategories();
  const getPetName = usePetNameLookup();

  return useSheetForm({
    draftKey: template ? `expense/repeat/${template.id}` : `expense/${expense?.id ?? petId ?? 'new'}`,
    defaultValues: useInitialValues(props),
    definition: expenseDefinitions.expense,
    toInput: (values) => ({
      ...values,
      ...toPetFields(values.petIds.map((id) => ({ id, name: getPetName(id) }))),
      amount: parseNumberField(values.amount),
      category: resolveCategory(t, categories, values.category),
    }),
    async onSubmit(data) {
      await saveWrites([
        expense
          ? buildEdit(expense, data)
          : buildCreate({ type: 'expense', space: userId, id: createId() }, data),
      ]);
      showToast({ message: t('expenses.saved') });
    },
  });
}
