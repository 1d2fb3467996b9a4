import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, type Choice } from '../../../components/Chips';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Text } from '../../../components/Text';
import { updatePacking } from '../../../model/packing';
import type { WeatherExpectation } from '../../../model/weather';
import type { TripWeather } from '../../../planning/weather/tripWeather';
import { useUpdateTrip } from '../../../store/hooks';

const TEMPERATURES: Choice<WeatherExpectation['temperature']>[] = [
  { value: 'freezing', label: 'Freezing' },
  { value: 'cold', label: 'Cold' },
  { value: 'mild', label: 'Mild' },
  { value: 'warm', label: 'Warm' },
  { value: 'hot', label: 'Hot' },
];

interface ExpectationQuestionProps {
  tripId: string;
  weather: TripWeather;
}

export function ExpectationQuestion({ tripId, weather }: ExpectationQuestionProps): ReactElement {
  const updateTrip = useUpdateTrip(tripId);
  const { city, expectation } = weather;

  function saveAnswer(temperature: WeatherExpectation['temperature'], isRainy: boolean): void {
    updateTrip((trip) =>
      updatePacking(trip, { expectedWeather: { airport: trip.destAirport, temperature, isRainy } }),
    );
  }

  return (
    <View>
      <View className="gap-1 px-4">
        <Text variant="row">What weather do you expect?</Text>
        <Text variant="caption">
          We have no station near {city}, so the list follows your answer.
        </Text>
        <View
          role="radiogroup"
          aria-label="Expected temperature"
          className="flex-row flex-wrap gap-x-2"
        >
          {TEMPERATURES.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === expectation?.temperature}
              onPress={() => saveAnswer(value, expectation?.isRainy ?? false)}
            />
          ))}
        </View>
      </View>
      {expectation && (
        <SwitchRow
          label="Rain is likely"
          value={expectation.isRainy}
          onChange={(isRainy) => saveAnswer(expectation.temperature, isRainy)}
        />
      )}
    </View>
  );
}
