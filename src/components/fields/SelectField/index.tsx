import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../Button';
import { Sheet } from '../../layout/Sheet';
import { FieldFrame, FieldLabel } from '../FieldFrame';
import { PressableField } from '../PressableField';
import { ChoicePicker } from './ChoicePicker';
import type { SelectFieldProps } from './types';

/** Android's picker is a drop-down and fits inside the field. iOS's is a wheel and needs a sheet. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, hint, error, choices, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  if (Platform.OS === 'android') {
    return (
      <FieldFrame hint={hint} error={error}>
        <View className="-mb-3 px-4 pt-2">
          <FieldLabel label={label} isRaised />
        </View>
        <ChoicePicker {...props} />
      </FieldFrame>
    );
  }
  return (
    <>
      <PressableField
        label={label}
        hint={hint}
        error={error}
        displayValue={choices.find((choice) => choice.value === value)?.label ?? ''}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          footer={<Button isLarge label="Done" onPress={closeSheet} />}
        >
          <ChoicePicker {...props} />
        </Sheet>
      )}
    </>
  );
}
