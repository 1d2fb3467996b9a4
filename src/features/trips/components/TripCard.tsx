import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Silhouette } from '../../../components/Silhouette';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatShortMonth, getDayOfMonth } from '../../../model/dateFormat';
import { formatCount, joinPhrases } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { formatCountdown } from '../../../planning/route/countdown';
import { formatTripDates, getTripPhase } from '../../../planning/route/tripDates';
import { countOpenTasks } from '../../../planning/timeline/summary';
import { getCityName } from '../../../reference/places/airports';
import { getCountryName } from '../../../reference/places/countries';
import { usePlanContext } from '../../../store/planContext';
import { SHADOWS } from '../../../theme/tokens';

interface TripCardProps {
  trip: Trip;
  onOpenMenu: (trip: Trip) => void;
}

export const TripCard = memo(function TripCard({ trip, onOpenMenu }: TripCardProps): ReactElement {
  const navigation = useNavigation();
  const context = usePlanContext();
  const destination = `${getCityName(trip.destAirport)}, ${getCountryName(trip.destCountry)}`;
  const dates = formatTripDates(trip);
  const countdown = formatCountdown(trip, context.today);
  const isPast = getTripPhase(trip, context.today) === 'past';
  const openTasks = isPast ? '' : formatCount(countOpenTasks(trip, context), 'open task');

  return (
    <View className={`mx-gutter mb-3 ${CARD_CLASSES}`} style={SHADOWS.card}>
      <Touchable
        label={joinPhrases([trip.name, destination, dates, countdown, openTasks])}
        onPress={() => navigation.navigate('Overview', { tripId: trip.id })}
        className="flex-row gap-3.5 p-4"
      >
        <View className="absolute bottom-3 right-3 opacity-25">
          <Silhouette countryCode={trip.destCountry} size={68} />
        </View>
        <View className="min-w-[52px] items-center justify-center border-r border-edge pr-3.5">
          <Text variant="numeral">{getDayOfMonth(trip.departDate)}</Text>
          <Text variant="eyebrow">{formatShortMonth(trip.departDate)}</Text>
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2} className="pr-7">
            {trip.name}
          </Text>
          <Text>{destination}</Text>
          <Text variant="caption">{dates}</Text>
          {!isPast && (
            <View className="mt-2 flex-row flex-wrap gap-1.5">
              <StatusBadge status="neutral" label={countdown} />
              <StatusBadge status="neutral" label={openTasks} />
            </View>
          )}
        </View>
      </Touchable>
      <View className="absolute right-0 top-1">
        <IconButton
          icon="ellipsis-vertical"
          color="muted"
          label={`Options for ${trip.name}`}
          onPress={() => onOpenMenu(trip)}
        />
      </View>
    </View>
  );
});
