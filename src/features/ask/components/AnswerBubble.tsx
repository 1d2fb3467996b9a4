import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Chip } from '../../../components/Chips';
import { openLink } from '../../../components/openLink';
import { SourceLine } from '../../../components/SourceLine';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import type { ChatMessage } from '../../../model/chat';
import { formatDate } from '../../../model/dateFormat';
import { toIsoDate } from '../../../model/dates';

const BUBBLE_CLASSES = 'gap-2 rounded-tile rounded-bl-badge border border-edge bg-card px-4 py-3';

function formatHostName(url: string): string {
  return url.replace(/^https?:\/\/(?:www\.)?([^/?#]+).*/, '$1');
}

function SourceLinks({ answer }: { answer: ChatMessage }): ReactElement {
  return (
    <View className="gap-1 border-t border-edge pt-2">
      <Text variant="caption">
        {answer.sources.length > 0
          ? 'AI can be wrong. Check the source:'
          : 'No source in our data backs this answer. Check an official one before you rely on it.'}
      </Text>
      {answer.sources.map((url) => {
        const citation = answer.citations?.find(({ sourceUrl }) => sourceUrl === url);
        if (citation) return <SourceLine key={url} citation={citation} />;
        return (
          <View key={url} className="items-start">
            <Chip role="link" label={formatHostName(url)} onPress={() => openLink(url)} />
          </View>
        );
      })}
    </View>
  );
}

/** The answer is plain text, so a URL that the model wrote is not tappable. */
export function AnswerBubble({ answer }: { answer: ChatMessage }): ReactElement {
  return (
    <View className={BUBBLE_CLASSES}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {answer.isSample ? (
          <StatusBadge status="info" label="Sample answer" />
        ) : (
          <Text variant="eyebrow">AI answer</Text>
        )}
        <Text variant="caption">{formatDate(toIsoDate(new Date(answer.createdAt)))}</Text>
      </View>
      <Text selectable tone="title">
        {answer.text}
      </Text>
      <SourceLinks answer={answer} />
    </View>
  );
}

export function PendingAnswerBubble(): ReactElement {
  return (
    <View role="status" className={`flex-row items-center self-start ${BUBBLE_CLASSES}`}>
      <ActivityIndicator aria-label="Working" size={16} />
      <Text tone="muted">Finding an answer…</Text>
    </View>
  );
}
