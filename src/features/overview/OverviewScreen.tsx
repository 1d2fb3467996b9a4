import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Grid } from '../../components/Grid';
import { IconButton } from '../../components/IconButton';
import { useContentPadding } from '../../components/layout/PageBody';
import { SkyHeader, SkyPage } from '../../components/layout/SkyHeader';
import { Notice } from '../../components/Notice';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { listTripFigures } from '../../components/tripFigures';
import { SECTION_TITLES, SECTIONS, type Section } from '../../model/section';
import { findMostUrgentAlert, summarizePlan } from '../../planning/overview/sectionSummaries';
import { formatTripDates, getTripPhase } from '../../planning/route/tripDates';
import { getCityName } from '../../reference/places/airports';
import { getCountryName } from '../../reference/places/countries';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { useAskSummary } from './useAskSummary';

export function OverviewScreen({ trip }: TripScreenProps): ReactElement {
  const navigation = useNavigation();
  const context = usePlanContext();
  const padding = useContentPadding();
  const summaries = { ...summarizePlan(trip, context), Ask: useAskSummary(trip.id) };
  const alert =
    getTripPhase(trip, context.today) === 'past' ? undefined : findMostUrgentAlert(summaries);

  function openSection(section: Section): void {
    navigation.navigate(section, { tripId: trip.id });
  }

  return (
    <SkyPage>
      <View className="flex-row bg-header px-1.5 pt-1">
        <IconButton
          icon="chevron-back"
          label="Back"
          color="on-header"
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView>
        <SkyHeader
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
          {alert && (
            <Notice
              status={alert.status}
              title={alert.title}
              reason={alert.reason}
              action={{
                label: `Open ${SECTION_TITLES[alert.section]}`,
                onPress: () => openSection(alert.section),
              }}
            />
          )}
          <Grid>
            {SECTIONS.map((section) => {
              const { figure, caption, status, badge } = summaries[section];
              return (
                <Tile
                  key={section}
                  eyebrow={SECTION_TITLES[section]}
                  icon={SECTION_ICONS[section]}
                  figure={figure}
                  caption={caption}
                  badge={{ status, label: badge }}
                  onPress={() => openSection(section)}
                />
              );
            })}
          </Grid>
        </View>
      </ScrollView>
    </SkyPage>
  );
}
