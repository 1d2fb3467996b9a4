import type { ReactElement } from 'react';
import { usePalette } from '../../../theme/ThemeProvider';
import { FONT_FAMILIES, FONT_SIZES } from '../../../theme/tokens';
import { WebControlFrame } from '../WebControlFrame';
import { ChoicePicker } from './ChoicePicker';
import type { SelectFieldProps } from './types';

const SELECT_STYLE = {
  height: 60,
  marginRight: 10,
  paddingLeft: 12,
  paddingTop: 18,
  fontFamily: FONT_FAMILIES.medium,
  fontSize: FONT_SIZES.row.size,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <WebControlFrame label={props.label} hint={props.hint} error={props.error}>
      <ChoicePicker {...props} style={[SELECT_STYLE, { backgroundColor: palette.card }]} />
    </WebControlFrame>
  );
}
