import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import type { IconName } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../model/text';
import { buildTripSummary, describeTripSummary } from '../../../planning/ask/tripSummary';
import type { TripScreenProps } from '../../../routes';

const COLLAPSED_LINE_COUNT = 10;

function CardHeading({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} />
      <Text variant="label" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
    </View>
  );
}

/** Shows the same summary object that a question is sent with. */
export function Disclosure({ trip }: TripScreenProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = describeTripSummary(buildTripSummary(trip));
  const visibleLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT);
  const hiddenCount = lines.length - visibleLines.length;

  return (
    <>
      <Card>
        <CardHeading icon="paper-plane-outline" title="Sent with each question" />
        {visibleLines.map(({ label, value }, index) => (
          <FactRow key={index} label={label} value={value} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={`Show ${formatCount(hiddenCount, 'more flight')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      <Card>
        <CardHeading icon="lock-closed-outline" title="Never sent" />
        <Text>
          Your name, notes, booking references, passport dates, health details and earlier
          questions.
        </Text>
        <Text variant="caption">
          Your saved name, confirmation numbers and policy references are removed from a question.
          The rest goes as you wrote it.
        </Text>
      </Card>
    </>
  );
}
