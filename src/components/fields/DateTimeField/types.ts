import type { FieldProps } from '../FieldFrame';

/** The value is `YYYY-MM-DD` in date mode, `HH:mm` in time mode, and empty while unset. */
export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** Where the picker opens while the value is empty. */
  initialValue?: string;
  /** Opens on year selection, for a date that may be years away. */
  startsWithYear?: boolean;
  isClearable?: boolean;
}
