import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { useAuthorName } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import { joinDetails } from '@/lib/format';
import { formatMoney } from '@/lib/money';
import { ListRow } from '../ui/ListRow';

const MAX_NAMED_PETS = 3;

export const ExpenseRow = memo(function ExpenseRow({ entry }: { entry: LedgerEntry }): ReactNode {
  const { source, category, portions, hundredths, currency } = entry;
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const getPetName = usePetNameLookup();
  const authorName = useAuthorName(source.authorId);
  const categoryName = getCategoryName(t, category);
  const petNames =
    portions.length > MAX_NAMED_PETS
      ? t('expenses.petCount', { petCount: portions.length })
      : portions.map(({ petId }) => getPetName(petId)).join(t('expenses.nameSeparator'));
  const isPartial = source.type === 'expense' && portions.length < source.petIds.length;
  return (
    <ListRow
      {...getCategoryAppearance(category)}
      title={source.note || categoryName}
      caption={joinDetails([
        source.note && categoryName,
        source.type === 'expensePortion' && t('expenses.paidBy', { name: authorName }),
        isPartial ? t('expenses.portionOf', { name: petNames }) : petNames,
      ])}
      value={formatMoney(hundredths, currency)}
      onPress={() => openSheet('expenseDetail', { expenseId: source.id, spaceId: source.space })}
    />
  );
});
