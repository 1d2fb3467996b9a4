import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioChips } from '../../../components/Chips';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { BAG_LABELS, type Bag } from '../../../model/packing';
import type { Trip } from '../../../model/trip';
import { countPacked, listBagLoads } from '../../../planning/packing/bagWeights';
import { buildPackingList } from '../../../planning/packing/packingList';
import { getPackingPlan } from '../../../planning/packing/packingPlan';
import { findWeatherChange } from '../../../planning/packing/weatherChange';
import { ASSUMED_ONE_WAY_DAYS, isTripLengthAssumed } from '../../../planning/route/tripDates';
import { dismissWeatherChange } from '../../../planning/weather/snapshots';
import { useUpdateTrip } from '../../../store/hooks';
import { usePlanContext } from '../../../store/planContext';
import { WeatherCard } from '../weather/WeatherCard';
import { BagWeights } from './BagWeights';

interface PackingHeaderProps {
  trip: Trip;
  selectedBag: Bag;
  onSelectBag: (bag: Bag) => void;
  onEditBag: (bag: Bag) => void;
}

export function PackingHeader({
  trip,
  selectedBag,
  onSelectBag,
  onEditBag,
}: PackingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const context = usePlanContext();
  const updateTrip = useUpdateTrip(trip.id);
  const { weather, weatherRequest } = getPackingPlan(trip, context);
  const weatherChange = findWeatherChange(trip, context);
  const loads = listBagLoads(trip, context);
  const entries = buildPackingList(trip, context);
  const packedCount = countPacked(entries);
  const bagChoices = loads.map((load) => ({
    value: load.bag,
    label: `${BAG_LABELS[load.bag]} ${countPacked(load.entries)}/${load.entries.length}`,
  }));

  return (
    <View className="gap-3">
      {weatherChange && (
        <Notice
          status="info"
          icon="partly-sunny"
          title="The weather has changed"
          reason={weatherChange.description}
          action={{ label: 'Got it', onPress: () => updateTrip(dismissWeatherChange) }}
        />
      )}
      {isTripLengthAssumed(trip) && (
        <Notice
          status="info"
          title={`This list assumes ${ASSUMED_ONE_WAY_DAYS} days`}
          reason="A one-way trip has no end date."
          action={{
            label: 'Set days to plan for',
            onPress: () => navigation.navigate('TripEditor', { tripId: trip.id }),
          }}
        />
      )}
      <WeatherCard tripId={trip.id} weather={weather} request={weatherRequest} />
      <BagWeights trip={trip} loads={loads} onEdit={onEditBag} />
      <View className="mt-2 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" role="heading" aria-level={2}>
            Your list
          </Text>
          <Text variant="caption">
            {packedCount} of {entries.length} packed
          </Text>
        </View>
        <ProgressBar label="Items packed" value={packedCount} max={entries.length} />
        {loads.length > 1 && (
          <View className="-mb-2">
            <RadioChips
              label="Bag shown"
              choices={bagChoices}
              value={selectedBag}
              onChange={onSelectBag}
            />
          </View>
        )}
      </View>
    </View>
  );
}
