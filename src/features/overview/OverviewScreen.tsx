import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { AfterFirstFrame } from '../../components/layout/AfterFirstFrame';
import { HeroHeader, HeroScreen } from '../../components/layout/HeroHeader';
import { useContentPadding } from '../../components/layout/PageBody';
import { Text } from '../../components/Text';
import { listTripFigures } from '../../components/tripFigures';
import { formatTripDates } from '../../planning/route/tripDates';
import { getCityName } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { SectionTiles } from './SectionTiles';

export function OverviewScreen({ trip }: TripScreenProps): ReactElement {
  const navigation = useNavigation();
  const context = usePlanContext();
  const padding = useContentPadding();

  return (
    <HeroScreen>
      <View className="flex-row bg-header px-1.5 pt-1">
        <IconButton
          icon="chevron-back"
          label="Back"
          color="on-header"
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView>
        <HeroHeader
          isUnderToolbar
          eyebrow={getCountryName(trip.destCountry)}
          headline={`${trip.originAirport} → ${trip.destAirport}`}
          detail={`${getCityName(trip.originAirport)} to ${getCityName(trip.destAirport)}`}
          countryCode={trip.destCountry}
          figures={listTripFigures(trip, context)}
        />
        <View className="-mt-3 gap-4" style={padding}>
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <Text variant="section" role="heading" aria-level={2}>
                {trip.name}
              </Text>
              <Text tone="muted">{formatTripDates(trip)}</Text>
            </View>
            <Button
              variant="outline"
              label="Edit"
              accessibilityLabel="Edit trip"
              onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
            />
          </View>
          <AfterFirstFrame>
            <SectionTiles trip={trip} />
          </AfterFirstFrame>
        </View>
      </ScrollView>
    </HeroScreen>
  );
}
