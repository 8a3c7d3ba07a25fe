import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCollapsedItems } from '@/hooks/useCollapsedItems';
import { Chip, ChipGroup, type Option } from '../ui/Chip';
import { Segments } from '../ui/Segments';
import { Field, type BoundFieldProps } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends BoundFieldProps<Values> {
  options: readonly Option<Value>[];
}

export function SegmentField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segments<Value> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

interface ChipFieldProps<Values extends FieldValues, Value> extends ChoiceFieldProps<Values, Value> {
  /** `optional` clears to null on a second tap; `multiple` holds an array. */
  selection?: 'single' | 'optional' | 'multiple';
  onSelect?: (value: Value) => void;
  /** Shows only the first and the selected options of a long list until it is expanded. */
  isCollapsible?: boolean;
  /** Extra chips after the options. */
  children?: ReactNode;
}

export function ChipField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
  selection = 'single',
  onSelect,
  isCollapsible,
  children,
}: ChipFieldProps<Values, Value>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const selectedValues: Value[] = selection === 'multiple' ? field.value : [field.value];
  // A chip that was selected initially stays visible after it is deselected.
  const [initialValues] = useState(selectedValues);
  const { visibleItems, hiddenCount, expandItems } = useCollapsedItems(
    options,
    ({ value }) => !isCollapsible || selectedValues.includes(value) || initialValues.includes(value),
  );

  function toggleValue(value: Value): void {
    const wasSelected = selectedValues.includes(value);
    if (selection === 'multiple')
      field.onChange(
        wasSelected ? selectedValues.filter((other) => other !== value) : [...selectedValues, value],
      );
    else field.onChange(wasSelected && selection === 'optional' ? null : value);
    if (!wasSelected) onSelect?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} role={selection === 'single' ? 'radiogroup' : 'group'}>
        {visibleItems.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role={selection === 'single' ? 'radio' : 'checkbox'}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
        {hiddenCount > 0 && (
          <Chip icon="dots-horizontal" label={t('actions.showMore', { hiddenCount })} onPress={expandItems} />
        )}
        {children}
      </ChipGroup>
    </Field>
  );
}
