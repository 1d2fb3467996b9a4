import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeCitation, type Citation } from '../model/finding';
import { Icon } from './Icon';
import { openLink } from './openLink';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SourceLine({ citation }: { citation: Citation }): ReactElement {
  const provenance = describeCitation(citation);
  return (
    <Touchable
      role="link"
      label={`Source: ${citation.sourceName}. ${provenance}`}
      onPress={() => openLink(citation.sourceUrl)}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1">
        <Text variant="caption" tone="primary">
          {citation.sourceName}
        </Text>
        <Text variant="caption">{provenance}</Text>
      </View>
      <Icon name="open-outline" size={16} color="primary" />
    </Touchable>
  );
}
