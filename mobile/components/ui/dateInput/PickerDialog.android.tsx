import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { PickerDialogProps } from './pickerContract';

export function PickerDialog({ mode, initialDate, onClose }: PickerDialogProps): null {
  const closeDialog = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
  }, [mode, initialDate]);
  return null;
}
