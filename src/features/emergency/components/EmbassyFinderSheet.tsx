import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { CountryField } from '../../../components/fields/CountryField';
import { Sheet } from '../../../components/layout/Sheet';
import { useListProps } from '../../../components/layout/useListProps';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { isOwnCountry, listEmbassies, type Embassy } from '../../../planning/emergency/embassies';
import type { EmergencyLocation } from '../../../planning/emergency/locations';
import { getCountryNameInSentence } from '../../../reference/places/countries';
import { ConsularHelp, MissingEmbassyNotice } from './ConsularHelp';
import { EmbassyCard } from './EmbassyCard';

interface EmbassyFinderSheetProps extends PropsWithChildren {
  location: EmergencyLocation;
  initialNationality: string;
  onSave: (embassy: Embassy) => void;
  onClose: () => void;
}

/** `children` is for a sheet that opens on top: iOS presents a modal only from inside the open one. */
export function EmbassyFinderSheet({
  location,
  initialNationality,
  onSave,
  onClose,
  children,
}: EmbassyFinderSheetProps): ReactElement {
  const [nationality, setNationality] = useState(initialNationality);
  const listProps = useListProps();
  const { countryCode, airport } = location;
  const isCitizen = isOwnCountry(nationality, countryCode);
  return (
    <Sheet
      title={`Embassies in ${getCountryNameInSentence(countryCode)}`}
      isScrollable={false}
      onClose={onClose}
    >
      <View className="px-gutter pb-2">
        <CountryField label="Nationality" value={nationality} onChange={setNationality} />
      </View>
      <FlatList
        {...listProps}
        data={listEmbassies(nationality, location)}
        renderItem={({ item }) => (
          <View className="pt-3">
            <EmbassyCard embassy={item} airportCode={airport?.iata} onSave={onSave} />
          </View>
        )}
        initialNumToRender={3}
        ListHeaderComponent={
          <Text variant="caption">
            Nearest first. Offices move and close, and some are missing, so confirm before you go.
          </Text>
        }
        ListEmptyComponent={
          <View className="pt-3">
            {isCitizen ? (
              <Notice status="info" title="Citizens get help from the local authorities here" />
            ) : (
              <MissingEmbassyNotice />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="gap-3 pt-3">
            <ConsularHelp
              nationalities={isCitizen ? [] : [nationality]}
              countryCode={countryCode}
            />
          </View>
        }
      />
      {children}
    </Sheet>
  );
}
