import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Finding } from '../model/finding';
import { Button } from './Button';
import { Card } from './Card';
import { openLink } from './openLink';
import { SourceLine } from './SourceLine';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';

const ORIGIN_LABELS: Partial<Record<Finding['origin'], string>> = {
  entered: 'From your entries',
  estimate: 'Our estimate',
  guidance: 'General guidance',
};

interface FindingProps extends PropsWithChildren {
  finding: Finding;
}

/** A finding without a card around it, for use inside another card. */
export function FindingContent({ finding, children }: FindingProps): ReactElement {
  const { status, title, reason, link, origin, citation } = finding;
  const originLabel = ORIGIN_LABELS[origin];
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusBadge status={status} />
        {originLabel && <Text variant="caption">{originLabel}</Text>}
      </View>
      <View className="gap-1">
        <Text variant="row">{title}</Text>
        <Text>{reason}</Text>
      </View>
      {children}
      {link && (
        <Button
          variant="tonal"
          icon="open-outline"
          label={link.label}
          onPress={() => openLink(link.url)}
        />
      )}
      {citation && (
        <View className="-mb-2 mt-1 border-t border-edge pt-1">
          <SourceLine citation={citation} />
        </View>
      )}
    </View>
  );
}

export function FindingCard(props: FindingProps): ReactElement {
  return (
    <Card>
      <FindingContent {...props} />
    </Card>
  );
}
