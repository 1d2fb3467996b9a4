import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { FindingContent } from '../../../components/FindingCard';
import { ListRow } from '../../../components/ListRow';
import { SECTION_ICONS } from '../../../components/sectionIcons';
import type { Section } from '../../../model/section';
import { findDeviceResult, type Topic } from '../../../planning/ask/deviceResults';
import type { TripScreenProps } from '../../../routes';
import { usePlanContext } from '../../../store/planContext';

const TOPIC_CARDS: Record<Topic, { title: string; section: Section }> = {
  passport: { title: 'Your passport check', section: 'Documents' },
  connection: { title: 'Your connection check', section: 'Connections' },
};

interface DeviceResultProps extends TripScreenProps {
  topic: Topic;
  isInitiallyExpanded: boolean;
}

export function DeviceResult({
  trip,
  topic,
  isInitiallyExpanded,
}: DeviceResultProps): ReactElement | null {
  const navigation = useNavigation();
  const finding = findDeviceResult(topic, trip, usePlanContext());
  if (!finding) return null;
  const { title, section } = TOPIC_CARDS[topic];
  return (
    <CollapsibleCard
      icon={SECTION_ICONS[section]}
      title={title}
      detail="From this device, not AI"
      isInitiallyExpanded={isInitiallyExpanded}
    >
      <View className="p-4">
        <FindingContent finding={finding} />
      </View>
      <ListRow
        title="See the full check"
        onPress={() => navigation.navigate(section, { tripId: trip.id })}
      />
    </CollapsibleCard>
  );
}
