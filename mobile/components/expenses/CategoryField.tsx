import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '@/hooks/expenses/useCategories';
import type { ExpenseFormValues } from '@/hooks/expenses/useExpenseForm';
import { getCategoryAppearance, getCategoryName } from '@/lib/expenses/categories';
import { Field } from '../sheets/Field';
import { Chip, ChipGroup } from '../ui/Chip';
import { Input } from '../ui/Input';

const COLLAPSED_CATEGORY_COUNT = 7;

/** Shows the recent and common categories until the user asks for all of them, or names a new one. */
export function CategoryField({ control }: { control: Control<ExpenseFormValues> }): ReactNode {
  const { t } = useTranslation();
  const categories = useCategories();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'category' });
  const [isExpanded, setIsExpanded] = useState(false);
  const [typedName, setTypedName] = useState<string>();
  // The input stays while its text happens to equal an existing category.
  const isNaming = value === typedName || !categories.includes(value);
  const shownCategories = categories.filter(
    (category, index) => isExpanded || index < COLLAPSED_CATEGORY_COUNT || category === value,
  );

  function changeName(name: string): void {
    setTypedName(name);
    setIsExpanded(false);
    onChange(name);
  }

  return (
    <Field label={t('expenses.fields.category')} error={error?.message}>
      <ChipGroup role="radiogroup" label={t('expenses.fields.category')}>
        {shownCategories.map((category) => (
          <Chip
            key={category}
            {...getCategoryAppearance(category)}
            role="radio"
            label={getCategoryName(t, category)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
        {isExpanded ? (
          <Chip icon="plus" label={t('expenses.fields.newCategory')} onPress={() => changeName('')} />
        ) : (
          <Chip
            icon="dots-horizontal"
            label={t('expenses.fields.moreCategories')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
      {isNaming && (
        <Input
          label={t('expenses.fields.categoryName')}
          placeholder={t('expenses.fields.categoryName')}
          icon="pricetag-outline"
          autoFocus={value === ''}
          value={value}
          onChangeText={changeName}
          hasError={Boolean(error)}
        />
      )}
    </Field>
  );
}
