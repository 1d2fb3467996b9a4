import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatDate } from '../../../model/dateFormat';
import { useToday } from '../../../store/planContext';
import { usePalette } from '../../../theme/ThemeProvider';
import { Button } from '../../Button';
import { Sheet } from '../../layout/Sheet';
import { PressableField } from '../PressableField';
import { fromPickerDate, toPickerDate } from './pickerValue';
import type { DateTimeFieldProps } from './types';

const DEFAULT_TIME = '12:00';

export function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  startsWithYear,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const today = useToday();
  const palette = usePalette();
  const [iosDraft, setIosDraft] = useState<Date>();

  function openPicker(): void {
    const date = toPickerDate(
      value || initialValue || (mode === 'date' ? today : DEFAULT_TIME),
      mode,
    );
    if (Platform.OS === 'ios') {
      setIosDraft(date);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: date,
      is24Hour: true,
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, pickedDate) => onChange(fromPickerDate(pickedDate, mode)),
    });
  }

  function confirmIosDraft(date: Date): void {
    setIosDraft(undefined);
    onChange(fromPickerDate(date, mode));
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        displayValue={mode === 'date' && value ? formatDate(value) : value}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {iosDraft && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setIosDraft(undefined)}
          footer={<Button isLarge label="Done" onPress={() => confirmIosDraft(iosDraft)} />}
        >
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              value={iosDraft}
              display={mode === 'time' || startsWithYear ? 'spinner' : 'inline'}
              // iOS has no 24-hour option; this locale gives the clock that tickets use.
              locale={mode === 'time' ? 'en-GB' : undefined}
              accentColor={palette.primary}
              onValueChange={(_event, pickedDate) => setIosDraft(pickedDate)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
