import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { openLink } from '../../../components/openLink';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { formatDecimal } from '../../../model/money';
import { KM_PER_MILE, type Units } from '../../../model/units';
import type { Embassy } from '../../../planning/emergency/embassies';
import { createMapsUrl } from '../../../services/links';
import { useUnits } from '../../../store/hooks';
import { CallRow } from './CallRow';

/** Distances are to a city, not to a building, so finer steps would mislead. */
const DISTANCE_STEP = 5;

interface EmbassyCardProps {
  embassy: Embassy;
  airportCode: string | undefined;
  onSave: (embassy: Embassy) => void;
}

function formatDistance(distanceKm: number, units: Units): string {
  const distance = units === 'metric' ? distanceKm : distanceKm / KM_PER_MILE;
  const roundedDistance = Math.ceil(distance / DISTANCE_STEP) * DISTANCE_STEP;
  return `${formatDecimal(String(roundedDistance), 0)} ${units === 'metric' ? 'km' : 'miles'}`;
}

export function EmbassyCard({ embassy, airportCode, onSave }: EmbassyCardProps): ReactElement {
  const units = useUnits();
  const { name, address, phone, afterHoursPhone, website, distanceKm, isSaved } = embassy;
  const notes = [
    distanceKm !== undefined &&
      `About ${formatDistance(distanceKm, units)} from ${airportCode} airport.`,
    embassy.isAbroad && 'It is in another country or territory.',
    embassy.mayBeClosed && 'Many embassies here have closed or moved abroad.',
    embassy.hasLimitedServices && 'It may not issue travel documents.',
  ].filter(Boolean);
  const saveLabel = isSaved ? 'Edit' : 'Save';
  return (
    <RowCard>
      <View className="gap-1 p-4">
        <View className="mb-1 flex-row flex-wrap items-center justify-between gap-2">
          <StatusBadge
            status={isSaved ? 'pass' : 'verify'}
            label={isSaved ? 'Confirmed' : undefined}
          />
          <Text variant="caption">{embassy.provenance}</Text>
        </View>
        <Text variant="row">{name}</Text>
        {address && <Text selectable>{address}</Text>}
        {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
      </View>
      {phone && <CallRow name="Phone" phone={phone} />}
      {afterHoursPhone && <CallRow name="After hours" phone={afterHoursPhone} />}
      <View className="flex-row flex-wrap justify-around">
        <Button
          variant="text"
          label="Map"
          accessibilityLabel={`Map, ${name}`}
          onPress={() => openLink(createMapsUrl(embassy.mapsQuery))}
        />
        {website && (
          <Button
            variant="text"
            label="Website"
            accessibilityLabel={`Website, ${name}`}
            onPress={() => openLink(website)}
          />
        )}
        <Button
          variant="text"
          label={saveLabel}
          accessibilityLabel={`${saveLabel}, ${name}`}
          onPress={() => onSave(embassy)}
        />
      </View>
    </RowCard>
  );
}
