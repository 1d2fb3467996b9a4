import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { removeDuplicates } from '../../../model/collections';
import { formatCount, formatList } from '../../../model/text';
import type { ComparedOption } from '../../../planning/compare/comparison';
import { formatPrice } from '../../../planning/compare/prices';

interface OptionCardProps {
  compared: ComparedOption;
  baselineLabel: string | undefined;
  onEdit: () => void;
  onOpenFlights: () => void;
}

function describeFlights({ option, check, isRanked, actionCount }: ComparedOption): {
  title: string;
  detail: string;
} {
  if (option.legs.length === 0)
    return { title: 'Add flights', detail: `${option.label} has none yet` };
  const flights = formatCount(option.legs.length, 'flight');
  if (!isRanked) return { title: flights, detail: 'Some times do not fit. Open to correct them.' };
  const cities = removeDuplicates(check.connections.map(({ city }) => city));
  return {
    title: actionCount > 0 ? `${flights} and ${formatCount(actionCount, 'action')}` : flights,
    detail: cities.length > 0 ? `Via ${formatList(cities)}` : 'No stops',
  };
}

export function OptionCard({
  compared,
  baselineLabel,
  onEdit,
  onOpenFlights,
}: OptionCardProps): ReactElement {
  const { option, bestFitReason, tradeOff, unmetPreferences } = compared;
  return (
    <RowCard>
      <View className="gap-1 p-4 pt-2">
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1 pt-1">
            <Text variant="heading" role="heading" aria-level={2}>
              {option.label}
            </Text>
            <Text variant="caption">
              {option.price ? formatPrice(option.price, option.currency) : 'No price yet'}
              {tradeOff && ` · compared with ${baselineLabel}`}
            </Text>
          </View>
          <IconButton icon="create-outline" label={`Edit ${option.label}`} onPress={onEdit} />
        </View>
        {bestFitReason && <Text>Your best fit. {bestFitReason}</Text>}
        {tradeOff && <Text>{tradeOff}.</Text>}
        {unmetPreferences.length > 0 && (
          <Text variant="caption" tone="warn">
            Misses your preferences: {formatList(unmetPreferences)}.
          </Text>
        )}
      </View>
      <ListRow
        icon={option.legs.length > 0 ? 'airplane-outline' : 'add'}
        {...describeFlights(compared)}
        onPress={onOpenFlights}
      />
    </RowCard>
  );
}
