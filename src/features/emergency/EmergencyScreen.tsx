import { Children, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { RadioChips } from '../../components/Chips';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { AfterFirstFrame } from '../../components/layout/AfterFirstFrame';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { SECTION_TITLES } from '../../model/section';
import { getLocalNumbers } from '../../planning/emergency/localNumbers';
import { listEmergencyLocations } from '../../planning/emergency/locations';
import { getCountryName } from '../../reference/places/countries';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { EmbassySection } from './components/EmbassySection';
import { HotlinesSection } from './components/HotlinesSection';
import { LocalNumbersSection } from './components/LocalNumbersSection';
import { MedicalCardSection } from './components/MedicalCardSection';
import { PlaybooksSection } from './components/PlaybooksSection';

function renderFailure(retry: () => void): ReactElement {
  return (
    <Notice
      status="fail"
      title="This part could not open"
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}

/** Renders after the first frame and contains failures, so nothing holds up the call buttons. */
function DeferredSections({ children }: PropsWithChildren): ReactElement {
  return (
    <AfterFirstFrame>
      {Children.map(children, (section) => (
        <ErrorBoundary renderFallback={renderFailure}>{section}</ErrorBoundary>
      ))}
    </AfterFirstFrame>
  );
}

export function EmergencyScreen({ trip }: TripScreenProps): ReactElement {
  const context = usePlanContext();
  const [selectedCountry, setSelectedCountry] = useState<string>();
  const locations = listEmergencyLocations(trip, context);
  const location =
    locations.find(({ countryCode }) => countryCode === selectedCountry) ?? locations[0];
  return (
    <Screen title={SECTION_TITLES.Emergency} overline={trip.name}>
      {locations.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <RadioChips
            label="Country"
            choices={locations.map(({ countryCode }) => ({
              value: countryCode,
              label: getCountryName(countryCode),
            }))}
            value={location.countryCode}
            onChange={setSelectedCountry}
          />
        </ScrollView>
      )}
      <LocalNumbersSection numbers={getLocalNumbers(location.countryCode, context.today)} />
      <DeferredSections>
        <HotlinesSection trip={trip} />
        <EmbassySection trip={trip} location={location} />
        <MedicalCardSection trip={trip} />
        <PlaybooksSection trip={trip} location={location} />
      </DeferredSections>
    </Screen>
  );
}
