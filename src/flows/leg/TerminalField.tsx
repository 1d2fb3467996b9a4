import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chips';
import type { FieldProps } from '../../components/fields/FieldFrame';
import { TextField } from '../../components/fields/TextField';
import { compareTerminals } from '../../planning/flights/terminals';
import { listTerminals } from '../../reference/flights/terminals';

const MAX_TERMINAL_LENGTH = 30;

/** Takes any text, and offers the terminal names of a large hub as chips. */
export function TerminalField({
  airport,
  ...fieldProps
}: FieldProps & { airport: string }): ReactElement {
  const { label, value, onChange } = fieldProps;
  const terminals = listTerminals(airport);
  return (
    <View>
      <TextField
        {...fieldProps}
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TERMINAL_LENGTH}
      />
      {terminals.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <View
            role="radiogroup"
            aria-label={`Suggestions: ${label}`}
            className="flex-row gap-2 pt-1"
          >
            {terminals.map((terminal) => (
              <Chip
                key={terminal}
                role="radio"
                label={terminal}
                isSelected={compareTerminals(terminal, value) === 'same'}
                onPress={() => onChange(terminal)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
