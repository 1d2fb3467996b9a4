import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chips';
import { Text } from '../../../components/Text';

interface SuggestionsProps {
  questions: readonly string[];
  onSelect: (question: string) => void;
}

export function Suggestions({ questions, onSelect }: SuggestionsProps): ReactElement | null {
  if (questions.length === 0) return null;
  return (
    <View className="mt-2 items-start">
      <Text variant="eyebrow" role="heading" aria-level={2} className="mb-1">
        Suggested for this trip
      </Text>
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </View>
  );
}
