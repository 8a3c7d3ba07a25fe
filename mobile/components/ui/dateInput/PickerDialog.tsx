import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { getFormatLocale } from '@/lib/format';
import { Dialog } from '../Dialog';
import type { PickerDialogProps } from './pickerContract';

/** The iOS picker is a plain view, so it gets a dialog of ours. */
export function PickerDialog({ mode, initialDate, onClose }: PickerDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Modal transparent animationType="fade" onRequestClose={() => onClose()}>
      <Dialog
        confirmLabel={t('actions.done')}
        onAnswer={(isConfirmed) => onClose(isConfirmed ? date : undefined)}
      >
        <DateTimePicker
          mode={mode}
          value={date}
          display="spinner"
          // Only the system's own locale carries the phone's 24-hour switch.
          locale={mode === 'date' ? getFormatLocale() : undefined}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, selected) => setDate(selected)}
        />
      </Dialog>
    </Modal>
  );
}
