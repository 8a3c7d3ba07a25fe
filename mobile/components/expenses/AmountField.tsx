import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOverlays } from '@/hooks/useOverlays';
import { joinDetails } from '@/lib/format';
import { Field, type BoundFieldProps } from '../sheets/Field';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Layout';

interface AmountFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  /** The form field that holds the currency code. */
  currencyName: FieldPath<Values>;
  autoFocus: boolean;
}

/** An amount, as text, beside a button that changes its currency. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  currencyName,
  label,
  hint,
  autoFocus,
}: AmountFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { field: currency } = useController({ control, name: currencyName });

  function openCurrencySheet(): void {
    Keyboard.dismiss();
    openSheet('currency', { selected: currency.value, onSelect: currency.onChange });
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Row>
        <Column isFlexible>
          <Input
            ref={ref}
            label={label}
            inputMode="decimal"
            autoFocus={autoFocus}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            hasError={Boolean(error)}
          />
        </Column>
        <Button
          variant="neutral"
          icon="chevron-down"
          label={currency.value}
          accessibilityLabel={joinDetails([t('expenses.currency.title'), currency.value])}
          onPress={openCurrencySheet}
          isCompact
        />
      </Row>
    </Field>
  );
}
