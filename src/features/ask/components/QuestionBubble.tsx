import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { ChatMessage, RedactionKind } from '../../../model/chat';
import { formatList } from '../../../model/text';

const REDACTION_LABELS: Record<RedactionKind, string> = {
  name: 'your name',
  confirmation: 'a confirmation number',
  policyRef: 'your policy reference',
};

export function QuestionBubble({ question }: { question: ChatMessage }): ReactElement {
  const removedLabels = (question.redactions ?? []).map((kind) => REDACTION_LABELS[kind]);
  return (
    <View className="items-end gap-1 pl-10">
      <View className="max-w-full rounded-tile rounded-br-badge bg-header px-4 py-3">
        <Text selectable tone="on-header">
          {question.text}
        </Text>
      </View>
      {removedLabels.length > 0 && (
        <Text variant="caption" className="text-right">
          Removed before sending: {formatList(removedLabels)}
        </Text>
      )}
    </View>
  );
}
