import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { BAG_LABELS, type Bag } from '../../../model/packing';
import type { Trip } from '../../../model/trip';
import { formatBagWeight } from '../../../model/units';
import { describeAllowanceSource, getEmptyWeightG } from '../../../planning/packing/allowance';
import {
  hasTooManyLiquids,
  isOverweight,
  type BagLoad,
} from '../../../planning/packing/bagWeights';
import { applyWeightAdvice } from '../../../planning/packing/itemEdits';
import { adviseOnWeight, describeWeightAdvice } from '../../../planning/packing/weightAdvice';
import { useUnits, useUpdateTrip } from '../../../store/hooks';

interface BagWeightsProps {
  trip: Trip;
  loads: BagLoad[];
  onEdit: (bag: Bag) => void;
}

export function BagWeights({ trip, loads, onEdit }: BagWeightsProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const units = useUnits();

  function renderBar(load: BagLoad): ReactElement {
    const { bag, totalG, allowanceG } = load;
    const weights = `${formatBagWeight(totalG, units)} of ${formatBagWeight(allowanceG, units)}`;
    const detail = `${describeAllowanceSource(trip, bag)} · Bag ${formatBagWeight(getEmptyWeightG(trip, bag), units)}`;
    return (
      <Touchable
        key={bag}
        label={`${BAG_LABELS[bag]} weight, about ${weights}, ${detail}`}
        onPress={() => onEdit(bag)}
        className="flex-row items-center gap-2 py-3 pl-4 pr-3"
      >
        <View aria-hidden className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label">{BAG_LABELS[bag]}</Text>
            <Text variant="label" tone={isOverweight(load) ? 'warn' : 'navy'}>
              {weights}
            </Text>
          </View>
          <ProgressBar
            label={`${BAG_LABELS[bag]} allowance used`}
            value={totalG}
            max={allowanceG}
            tone={isOverweight(load) ? 'warn' : 'primary'}
          />
          <Text variant="caption">{detail}</Text>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    );
  }

  function renderAdvice(load: BagLoad): ReactElement {
    const advice = adviseOnWeight(
      load,
      loads.find((other) => other !== load),
    );
    const action = {
      label: 'Make these changes',
      onPress: (): boolean => updateTrip((current) => applyWeightAdvice(current, load.bag, advice)),
    };
    return (
      <Notice
        key={load.bag}
        status="warn"
        title={`${BAG_LABELS[load.bag]} is about ${formatBagWeight(load.excessG, units)} over`}
        reason={describeWeightAdvice(advice)}
        action={advice.toMove.length + advice.toWear.length > 0 ? action : undefined}
      />
    );
  }

  return (
    <>
      <RowCard>{loads.map(renderBar)}</RowCard>
      {loads.filter(isOverweight).map(renderAdvice)}
      {loads.some(hasTooManyLiquids) && (
        <Notice
          status="warn"
          title="Your liquids may not fit one 1-litre bag"
          reason="Use smaller bottles or solid versions, or buy some when you arrive."
        />
      )}
    </>
  );
}
