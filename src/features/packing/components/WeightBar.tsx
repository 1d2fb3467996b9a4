import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { BAG_LABELS, type Bag } from '../../../model/packing';
import { formatBagWeight } from '../../../model/units';
import { useUnits } from '../../../store/hooks';

interface WeightBarProps {
  bag: Bag;
  totalG: number;
  emptyWeightG: number;
  allowanceG: number;
  allowanceSource: string;
  isOverweight: boolean;
  onEdit: (bag: Bag) => void;
}

export const WeightBar = memo(function WeightBar({
  bag,
  totalG,
  emptyWeightG,
  allowanceG,
  allowanceSource,
  isOverweight,
  onEdit,
}: WeightBarProps): ReactElement {
  const units = useUnits();
  const weights = `${formatBagWeight(totalG, units)} of ${formatBagWeight(allowanceG, units)}`;
  const detail = `${allowanceSource} · Empty bag ${formatBagWeight(emptyWeightG, units)}`;
  return (
    <Touchable
      label={`${BAG_LABELS[bag]} weight, about ${weights}, ${detail}`}
      onPress={() => onEdit(bag)}
      className="flex-row items-center gap-2 py-3 pl-4 pr-3"
    >
      <View aria-hidden className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label">{BAG_LABELS[bag]}</Text>
          <Text variant="label" tone={isOverweight ? 'warn' : 'navy'}>
            {weights}
          </Text>
        </View>
        <ProgressBar
          label={`${BAG_LABELS[bag]} allowance used`}
          value={totalG}
          max={allowanceG}
          tone={isOverweight ? 'warn' : 'primary'}
        />
        <Text variant="caption">{detail}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
});
