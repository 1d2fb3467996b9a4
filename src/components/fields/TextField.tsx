import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { LIMITS } from '../../model/limits';
import { usePalette } from '../../theme/ThemeProvider';
import { FONT_SIZES } from '../../theme/tokens';
import { showToast } from '../feedback/feedbackStore';
import { FieldFrame, FieldLabel, type FieldProps } from './FieldFrame';

const LABEL_TOP = 9;

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'maxLength'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
>;

interface TextFieldProps extends FieldProps, InputOptions {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  value,
  onChange,
  hint,
  error,
  placeholder,
  multiline,
  maxLength = multiline ? LIMITS.longTextLength : LIMITS.shortTextLength,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useWindowDimensions();
  const palette = usePalette();
  const isLabelRaised = isFocused || value !== '';

  // TextInput's own `maxLength` would cut pasted text without telling the user.
  function handleChangeText(text: string): void {
    if (text.length <= Math.max(maxLength, value.length)) onChange(text);
    else showToast({ status: 'fail', message: `“${label}” takes up to ${maxLength} characters.` });
  }

  return (
    <FieldFrame hint={hint} error={error} isFocused={isFocused}>
      <View
        pointerEvents="none"
        className="absolute inset-x-4"
        style={{ top: isLabelRaised ? LABEL_TOP : LABEL_TOP * 2 + 1 }}
      >
        <FieldLabel label={label} isRaised={isLabelRaised} />
      </View>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        multiline={multiline}
        // iOS keeps a multiline input above the keyboard only when it does not scroll itself.
        scrollEnabled={false}
        accessibilityHint={error ?? hint}
        placeholder={isFocused ? placeholder : undefined}
        placeholderTextColor={palette.muted}
        textAlignVertical="top"
        className={`grow px-4 pb-2.5 font-medium text-[16px] text-title web:outline-none ${multiline ? 'android:max-h-52 min-h-20 web:min-h-28' : ''}`}
        style={{
          [multiline ? 'marginTop' : 'paddingTop']:
            LABEL_TOP + FONT_SIZES.eyebrow.lineHeight * fontScale + 2,
        }}
      />
    </FieldFrame>
  );
}
