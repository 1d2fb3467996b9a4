import type { ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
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
import { WeightBar } from './WeightBar';

interface BagWeightsProps {
  trip: Trip;
  loads: BagLoad[];
  onEdit: (bag: Bag) => void;
}

export function BagWeights({ trip, loads, onEdit }: BagWeightsProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const units = useUnits();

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
      <RowCard>
        {loads.map((load) => (
          <WeightBar
            key={load.bag}
            bag={load.bag}
            totalG={load.totalG}
            emptyWeightG={getEmptyWeightG(trip, load.bag)}
            allowanceG={load.allowanceG}
            allowanceSource={describeAllowanceSource(trip, load.bag)}
            isOverweight={isOverweight(load)}
            onEdit={onEdit}
          />
        ))}
      </RowCard>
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
