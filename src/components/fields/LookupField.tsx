import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type TextInput } from 'react-native';
import { joinPhrases } from '../../model/text';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../layout/Sheet';
import { useListProps } from '../layout/useListProps';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';
import { TextField } from './TextField';

const FIRST_SCREEN_ROW_COUNT = 7;

export interface LookupResult {
  code: string;
  title: string;
  detail?: string;
}

interface LookupProps extends FieldProps {
  searchLabel: string;
  search: (query: string) => LookupResult[];
  noResultsHint: string;
}

function LookupRow({
  result,
  isSelected,
  onPress,
}: {
  result: LookupResult;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { code, title, detail } = result;
  return (
    <Touchable
      label={joinPhrases([code, title, detail])}
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-edge py-3"
    >
      <View className="min-h-target min-w-target items-center justify-center rounded-full bg-info-fill px-1">
        <Text variant="badge" tone="info">
          {code}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
    </Touchable>
  );
}

function LookupSheet({
  label,
  value,
  onChange,
  searchLabel,
  search,
  noResultsHint,
  onClose,
}: LookupProps & { onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const results = useMemo(() => search(query), [search, query]);
  const searchInput = useRef<TextInput>(null);
  const listProps = useListProps();

  function selectResult(result: LookupResult | undefined): void {
    if (!result) return;
    onChange(result.code);
    onClose();
  }

  return (
    // `autoFocus` inside a modal does not raise the keyboard on Android.
    <Sheet
      title={label}
      isScrollable={false}
      onClose={onClose}
      onShow={() => searchInput.current?.focus()}
    >
      <View className="px-gutter py-1">
        <TextField
          ref={searchInput}
          label={searchLabel}
          value={query}
          onChange={setQuery}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          onSubmitEditing={() => query.trim() && selectResult(results[0])}
        />
      </View>
      <FlatList
        {...listProps}
        data={results}
        // Keyed by position, so that a keystroke updates the rows' text and mounts nothing.
        keyExtractor={(_result, index) => String(index)}
        renderItem={({ item }) => (
          <LookupRow
            result={item}
            isSelected={item.code === value}
            onPress={() => selectResult(item)}
          />
        )}
        ListEmptyComponent={<Text className="py-6 text-center">{noResultsHint}</Text>}
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        windowSize={2}
      />
    </Sheet>
  );
}

export function LookupField({
  displayValue,
  icon,
  ...props
}: LookupProps & { displayValue: string; icon: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        label={props.label}
        hint={props.hint}
        error={props.error}
        displayValue={displayValue}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LookupSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
