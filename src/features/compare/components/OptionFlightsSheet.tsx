import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/layout/Sheet';
import { useListProps } from '../../../components/layout/useListProps';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { ImportButton } from '../../../flows/import/ImportButton';
import { AddLegTile } from '../../../flows/leg/AddLegTile';
import { CheckedTicket } from '../../../flows/leg/CheckedTicket';
import { useLegEditor } from '../../../flows/leg/useLegEditor';
import { formatDuration } from '../../../model/dateFormat';
import type { Trip } from '../../../model/trip';
import type { OptionScore } from '../../../planning/compare/optionScore';
import {
  listConfirmTasks,
  TIGHT_LABEL,
  type Connection,
} from '../../../planning/flights/connection';
import { isTight } from '../../../planning/flights/estimate';

const FIRST_SCREEN_LEG_COUNT = 3;

function LayoverActions({ connection }: { connection: Connection }): ReactElement | null {
  const { city, minutes, estimate, findings } = connection;
  if (minutes !== undefined && minutes < 0) return null;
  return (
    <View className="ml-4 gap-1.5 border-l-2 border-track py-1 pl-3">
      <Text variant="label">
        {minutes === undefined ? 'Layover' : formatDuration(minutes)} in {city}
      </Text>
      {isTight(estimate) && <StatusBadge status="warn" label={TIGHT_LABEL} />}
      {listConfirmTasks(findings).map(({ id, title }) => (
        <View key={id} className="flex-row gap-2">
          <Icon name="flag-outline" size={18} />
          <Text className="flex-1">{title}</Text>
        </View>
      ))}
    </View>
  );
}

interface OptionFlightsSheetProps {
  trip: Trip;
  score: OptionScore;
  onClose: () => void;
}

/** An option's legs, with the actions that each of its connections would bring. */
export function OptionFlightsSheet({
  trip,
  score: { option, check },
  onClose,
}: OptionFlightsSheetProps): ReactElement {
  const { addLeg, editLeg, legSheet } = useLegEditor(trip, option.id);
  const listProps = useListProps();
  return (
    <Sheet
      title={option.label}
      isScrollable={false}
      onClose={onClose}
      footer={<Button isLarge label="Back to the comparison" onPress={onClose} />}
    >
      <FlatList
        {...listProps}
        data={check.journeys.flatMap(({ legs }) => legs)}
        keyExtractor={({ leg }) => leg.id}
        renderItem={({ item }) => (
          <View className="gap-3 pb-3">
            <CheckedTicket checkedLeg={item} onEdit={editLeg} />
            {item.connection && <LayoverActions connection={item.connection} />}
          </View>
        )}
        ListFooterComponent={
          <View className="gap-3">
            <AddLegTile trip={{ ...trip, legs: option.legs }} onPress={addLeg} />
            <ImportButton trip={trip} optionId={option.id} />
          </View>
        }
        initialNumToRender={FIRST_SCREEN_LEG_COUNT}
      />
      {legSheet}
    </Sheet>
  );
}
