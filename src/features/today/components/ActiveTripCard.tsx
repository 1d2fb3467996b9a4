import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SECTION_ICONS } from '../../../components/sectionIcons';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatWeekdayDate } from '../../../model/dateFormat';
import { SECTION_TITLES, type Section } from '../../../model/section';
import { joinDetails, joinPhrases } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import {
  ENTRY_KIND_LABELS,
  findNextEntry,
  type ItineraryEntry,
} from '../../../planning/itinerary/entries';
import { useNow } from '../../../store/planContext';

const SHORTCUT_SECTIONS: Section[] = ['DepartureDay', 'Itinerary', 'Emergency'];

function describeEntry(entry: ItineraryEntry): string {
  if (entry.kind !== 'flight') return entry.booking.address ?? '';
  const { flightNo, fromAirport, toAirport } = entry.flight.leg;
  return joinDetails([flightNo, `${fromAirport} to ${toAirport}`]);
}

function NextEntryRow({
  entry,
  onPress,
}: {
  entry: ItineraryEntry;
  onPress: () => void;
}): ReactElement {
  const eyebrow = `Next · ${ENTRY_KIND_LABELS[entry.kind]}`;
  const date = formatWeekdayDate(entry.date);
  const detail = describeEntry(entry);
  return (
    <Touchable
      label={joinPhrases([eyebrow, entry.title, date, entry.time, detail])}
      onPress={onPress}
      className="flex-row items-center gap-3 p-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="eyebrow">{eyebrow}</Text>
        <Text variant="heading">{entry.title}</Text>
        {detail ? (
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      <View className="items-end">
        {entry.time && <Text variant="numeral">{entry.time}</Text>}
        <Text variant="caption">{date}</Text>
      </View>
    </Touchable>
  );
}

export function ActiveTripCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const nextEntry = findNextEntry(trip, useNow());
  const openSection = (section: Section): void => navigation.navigate(section, { tripId: trip.id });
  return (
    <RowCard>
      {nextEntry && <NextEntryRow entry={nextEntry} onPress={() => openSection('Itinerary')} />}
      <View className="gap-3 p-4">
        <Text variant="eyebrow" numberOfLines={1}>
          {trip.name}
        </Text>
        <View className="flex-row flex-wrap justify-around gap-y-3">
          {SHORTCUT_SECTIONS.map((section) => (
            <Touchable
              key={section}
              label={`${SECTION_TITLES[section]}, ${trip.name}`}
              onPress={() => openSection(section)}
              className="min-w-[33%] items-center gap-1.5"
            >
              <View className="h-16 w-16 items-center justify-center rounded-full border border-edge bg-page">
                <Icon
                  name={SECTION_ICONS[section]}
                  size={26}
                  color={section === 'Emergency' ? 'fail' : 'navy'}
                />
              </View>
              <Text variant="caption" tone="body" className="text-center">
                {SECTION_TITLES[section]}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </RowCard>
  );
}
