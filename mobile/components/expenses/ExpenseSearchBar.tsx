import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import type { SearchFields } from '@/hooks/expenses/useExpenseSearch';
import { parseNumberField } from '@/lib/forms/numberField';
import { Field } from '../sheets/Field';
import { Input, SearchInput } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { RoundButton } from '../ui/RoundButton';

interface AmountBoundFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

function AmountBoundField({ label, value, onChange }: AmountBoundFieldProps): ReactNode {
  const { t } = useTranslation();
  const hasError = Number.isNaN(parseNumberField(value));
  return (
    <Column isFlexible>
      <Field label={label} error={hasError ? t('validation.number') : undefined}>
        <Input label={label} inputMode="decimal" value={value} onChangeText={onChange} hasError={hasError} />
      </Field>
    </Column>
  );
}

interface ExpenseSearchBarProps {
  fields: SearchFields;
  onChange: (changes: Partial<SearchFields>) => void;
}

export function ExpenseSearchBar({ fields, onChange }: ExpenseSearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [isRangeShown, setIsRangeShown] = useState(false);

  function toggleRange(): void {
    if (isRangeShown) onChange({ minAmount: '', maxAmount: '' });
    setIsRangeShown(!isRangeShown);
  }

  return (
    <Column gap={SPACING.sm} style={styles.bar}>
      <Row>
        <Column isFlexible>
          <SearchInput
            label={t('expenses.search.label')}
            value={fields.query}
            onChange={(query) => onChange({ query })}
          />
        </Column>
        <RoundButton
          icon={isRangeShown ? 'close' : 'options-outline'}
          label={t(isRangeShown ? 'expenses.search.hideRange' : 'expenses.search.showRange')}
          onPress={toggleRange}
        />
      </Row>
      {isRangeShown && (
        <Row align="flex-start">
          <AmountBoundField
            label={t('expenses.search.minAmount')}
            value={fields.minAmount}
            onChange={(minAmount) => onChange({ minAmount })}
          />
          <AmountBoundField
            label={t('expenses.search.maxAmount')}
            value={fields.maxAmount}
            onChange={(maxAmount) => onChange({ maxAmount })}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: ROW_GAP, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.md },
});
