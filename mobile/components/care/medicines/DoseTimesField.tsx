import { CARE_LIMITS } from '@pawmanac/core/care/options';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import type { MedicineFormValues } from '@/lib/care/medicineForm';
import { Field } from '../../sheets/Field';
import { Button } from '../../ui/Button';
import { DateInput } from '../../ui/dateInput/DateInput';
import { Column, Row } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';

/** An hourly course has one time: that of its first dose. */
export function DoseTimesField({
  control,
  isHourly,
}: {
  control: Control<MedicineFormValues>;
  isHourly: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = isHourly ? field.value.slice(0, 1) : field.value;
  return (
    <Field
      label={t(isHourly ? 'medicines.firstTime' : 'medicines.times')}
      error={fieldState.invalid ? t('validation.required') : undefined}
    >
      <Column gap={SPACING.sm}>
        {times.map((time, index) => (
          <Row key={index}>
            <Column isFlexible>
              <DateInput
                mode="time"
                label={t('medicines.timeLabel', { number: index + 1 })}
                value={time}
                hasError={fieldState.invalid && time === ''}
                onChange={(value) =>
                  field.onChange(times.map((other, otherIndex) => (otherIndex === index ? value : other)))
                }
              />
            </Column>
            {times.length > 1 && (
              <RoundButton
                variant="plain"
                icon="close"
                label={t('medicines.removeTime', { number: index + 1 })}
                onPress={() => field.onChange(times.filter((_, otherIndex) => otherIndex !== index))}
              />
            )}
          </Row>
        ))}
        {!isHourly && times.length < CARE_LIMITS.timesPerDay && (
          <Row>
            <Button
              variant="secondary"
              icon="add"
              label={t('medicines.addTime')}
              onPress={() => field.onChange([...times, ''])}
              isCompact
            />
          </Row>
        )}
      </Column>
    </Field>
  );
}
