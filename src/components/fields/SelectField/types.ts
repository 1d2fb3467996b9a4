import type { Choice } from '../../Chips';
import type { FieldProps } from '../FieldFrame';

export interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  choices: readonly Choice<Value>[];
}
