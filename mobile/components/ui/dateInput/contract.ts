export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty when not set. */
  value: string;
  onChange: (value: string) => void;
  isOptional?: boolean;
  hasError?: boolean;
}
