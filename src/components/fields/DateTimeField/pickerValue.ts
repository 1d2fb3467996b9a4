import { toDeviceDate, toIsoDate } from '../../../model/dates';
import type { DateTimeFieldProps } from './types';

type Mode = DateTimeFieldProps['mode'];

/** A day on which no time zone changed its clocks, so that every clock time exists on it. */
const TIME_CARRIER_DATE = '2020-01-15';

export function toPickerDate(value: string, mode: Mode): Date {
  return mode === 'date' ? toDeviceDate(value) : new Date(`${TIME_CARRIER_DATE}T${value}:00`);
}

export function fromPickerDate(date: Date, mode: Mode): string {
  if (mode === 'date') return toIsoDate(date);
  return [date.getHours(), date.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
