import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { useListProps } from '../../components/layout/useListProps';
import { SectionHeading } from '../../components/SectionHeading';
import { SECTION_ICONS } from '../../components/sectionIcons';
import { ImportButton } from '../../flows/import/ImportButton';
import { AddLegTile } from '../../flows/leg/AddLegTile';
import { CheckedTicket } from '../../flows/leg/CheckedTicket';
import { useLegEditor } from '../../flows/leg/useLegEditor';
import { SECTION_TITLES } from '../../model/section';
import { getFlightCheck } from '../../planning/flights/flightCheck';
import type { TripScreenProps } from '../../routes';
import { usePlanContext } from '../../store/planContext';
import { DateMismatchNotice } from './components/DateMismatchNotice';
import { FlagsCard } from './components/FlagsCard';
import { LayoverCard } from './components/LayoverCard';
import { listConnectionRows, type ConnectionRow } from './connectionRows';

const FIRST_SCREEN_ROW_COUNT = 3;

export function ConnectionsScreen({ trip }: TripScreenProps): ReactElement {
  const rows = listConnectionRows(trip, getFlightCheck(trip, usePlanContext()));
  const { addLeg, editLeg, legSheet } = useLegEditor(trip);
  const listProps = useListProps();

  function renderRow(row: ConnectionRow): ReactElement {
    switch (row.kind) {
      case 'heading':
        return <SectionHeading title={row.title} hint={row.hint} />;
      case 'leg':
        return <CheckedTicket checkedLeg={row.checkedLeg} onEdit={editLeg} />;
      case 'layover':
        return <LayoverCard connection={row.connection} />;
      case 'flags':
        return <FlagsCard trip={trip} connection={row.connection} />;
    }
  }

  return (
    <Screen title={SECTION_TITLES.Connections} overline={trip.name} isScrollable={false}>
      <FlatList
        {...listProps}
        data={rows}
        renderItem={({ item }) => <View className="pb-3">{renderRow(item)}</View>}
        ListHeaderComponent={<DateMismatchNotice trip={trip} />}
        ListFooterComponent={
          <View className="gap-3">
            {rows.length > 0 ? (
              <AddLegTile trip={trip} onPress={addLeg} />
            ) : (
              <EmptyState
                icon={SECTION_ICONS.Connections}
                title="No flights yet"
                description="Add each flight, and we check every layover for time, bags, immigration and transit visas."
                action={{ label: 'Add a flight', onPress: addLeg }}
              />
            )}
            <ImportButton trip={trip} />
          </View>
        }
        initialNumToRender={FIRST_SCREEN_ROW_COUNT}
        maxToRenderPerBatch={FIRST_SCREEN_ROW_COUNT}
      />
      {legSheet}
    </Screen>
  );
}
