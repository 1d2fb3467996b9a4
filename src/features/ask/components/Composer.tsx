import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MAX_QUESTION_LENGTH } from '../../../model/chat';
import { formatCount } from '../../../model/text';
import { usePalette } from '../../../theme/ThemeProvider';

interface ComposerProps {
  value: string;
  onChange: (text: string) => void;
  onSend: () => void;
  canSend: boolean;
  isBusy: boolean;
}

export function Composer({
  value,
  onChange,
  onSend,
  canSend,
  isBusy,
}: ComposerProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const palette = usePalette();
  const excessLength = value.trim().length - MAX_QUESTION_LENGTH;
  const error =
    excessLength > 0 ? `Too long by ${formatCount(excessLength, 'character')}.` : undefined;
  const isSendEnabled = canSend && !error;

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <FieldFrame error={error} isFocused={isFocused}>
          <TextInput
            multiline
            aria-label="Your question"
            placeholder={isBusy ? 'Waiting for the answer' : 'Your question'}
            placeholderTextColor={palette.muted}
            readOnly={isBusy}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="max-h-24 px-4 py-2.5 font-regular text-[16px] text-title web:outline-none web:[field-sizing:content]"
          />
        </FieldFrame>
      </View>
      <Touchable
        label="Send question"
        disabled={!isSendEnabled}
        onPress={onSend}
        className={`items-center justify-center rounded-full ${isSendEnabled ? 'bg-primary' : 'bg-edge'}`}
      >
        <Icon name="arrow-up" size={24} color={isSendEnabled ? 'on-primary' : 'muted'} />
      </Touchable>
    </View>
  );
}
