import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import type { IconName } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import type { Trip } from '../../../model/trip';
import type { EmergencyLocation } from '../../../planning/emergency/locations';
import {
  buildPlaybooks,
  type Playbook,
  type PlaybookStep,
} from '../../../planning/emergency/playbooks';
import { usePlanContext } from '../../../store/planContext';
import { CallRow } from './CallRow';

const PLAYBOOK_ICONS: Record<Playbook['id'], IconName> = {
  medical: 'medkit-outline',
  lostPassport: 'id-card-outline',
  stolenWallet: 'wallet-outline',
  missedFlight: 'airplane-outline',
  lostBags: 'briefcase-outline',
};

interface PlaybooksSectionProps {
  trip: Trip;
  location: EmergencyLocation;
}

function renderStep({ text, calls = [] }: PlaybookStep, index: number): ReactElement {
  return (
    <View key={text} className="flex-row gap-3 px-4 py-3">
      <Text variant="label" tone="navy" className="min-w-4">
        {index + 1}
      </Text>
      <View className="flex-1 gap-2">
        <Text selectable>{text}</Text>
        {calls.length > 0 && (
          <RowCard>
            {calls.map(({ name, phone }, callIndex) => (
              <CallRow key={callIndex} name={name} phone={phone} />
            ))}
          </RowCard>
        )}
      </View>
    </View>
  );
}

export function PlaybooksSection({ trip, location }: PlaybooksSectionProps): ReactElement {
  const playbooks = buildPlaybooks(trip, usePlanContext(), location);
  return (
    <>
      <SectionHeading title="What to do" hint="General guidance, filled in from your trip." />
      {playbooks.map(({ id, title, steps }) => (
        <CollapsibleCard key={id} icon={PLAYBOOK_ICONS[id]} title={title}>
          {steps.map(renderStep)}
        </CollapsibleCard>
      ))}
    </>
  );
}
