export interface PickerDialogProps {
  mode: 'date' | 'time';
  initialDate: Date;
  /** `date` is absent when the user cancels. */
  onClose: (date?: Date) => void;
}
