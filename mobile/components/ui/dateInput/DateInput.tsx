import { toCalendarDate, toLocalDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { formatInstant } from '@/lib/format';
import { InputFrame } from '../Input';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';
import type { DateInputProps } from './contract';
import { PickerDialog } from './PickerDialog';

/** A wall time is shown on this day, which has no clock change. */
const REFERENCE_DATE = '2025-01-15';

function toPickerDate(mode: DateInputProps['mode'], value: string): Date {
  return mode === 'date' ? toLocalDate(value, '12:00') : toLocalDate(REFERENCE_DATE, value);
}

export function DateInput({ label, mode, value, onChange, isOptional, hasError }: DateInputProps): ReactNode {
  const { t } = useTranslation();
  const [pickerDate, setPickerDate] = useState<Date>();
  const text = value ? formatInstant(toPickerDate(mode, value), mode) : t('labels.notSet');

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDate(value ? toPickerDate(mode, value) : new Date());
  }

  function closePicker(date?: Date): void {
    setPickerDate(undefined);
    if (date) onChange(mode === 'date' ? toCalendarDate(date) : toWallTime(date));
  }

  return (
    <InputFrame hasError={hasError} isFocused={Boolean(pickerDate)}>
      <Touchable label={label} aria-valuetext={text} onPress={openPicker} style={styles.value}>
        <Typography color={value ? 'text' : 'placeholder'}>{text}</Typography>
      </Touchable>
      {isOptional && value ? (
        <RoundButton
          variant="plain"
          icon="close"
          label={t('actions.clear', { label })}
          onPress={() => onChange('')}
        />
      ) : null}
      {pickerDate && <PickerDialog mode={mode} initialDate={pickerDate} onClose={closePicker} />}
    </InputFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' } });
