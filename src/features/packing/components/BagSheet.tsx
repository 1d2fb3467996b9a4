import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../../components/Button';
import { FieldRow } from '../../../components/fields/FieldRow';
import { TextField } from '../../../components/fields/TextField';
import { useForm } from '../../../components/fields/useForm';
import { FindingCard } from '../../../components/FindingCard';
import { FormSheet } from '../../../components/layout/FormSheet';
import { Text } from '../../../components/Text';
import { BAG_LABELS, type Bag } from '../../../model/packing';
import type { Trip } from '../../../model/trip';
import { BAG_WEIGHT_UNITS } from '../../../model/units';
import {
  ALLOWANCE_RANGES_G,
  describeCabinAllowance,
  getAllowanceG,
  getEmptyWeightG,
  getSuggestedCabinAllowanceG,
  setBagWeights,
} from '../../../planning/packing/allowance';
import { useUnits, useUpdateTrip } from '../../../store/hooks';
import { createWeightRule, formatWeightInput, readWeightInput } from '../weightInput';

const MAX_EMPTY_WEIGHT_G = 30_000;

interface BagSheetProps {
  trip: Trip;
  bag: Bag;
  onClose: () => void;
}

export function BagSheet({ trip, bag, onClose }: BagSheetProps): ReactElement {
  const updateTrip = useUpdateTrip(trip.id);
  const units = useUnits();
  const unit = BAG_WEIGHT_UNITS[units];
  const allowanceG = getAllowanceG(trip, bag);
  const emptyWeightG = getEmptyWeightG(trip, bag);
  const suggestedG = getSuggestedCabinAllowanceG(trip);
  const suggestedText = formatWeightInput(suggestedG, unit);

  const form = useForm({
    initialValues: {
      allowance: formatWeightInput(allowanceG, unit),
      emptyWeight: formatWeightInput(emptyWeightG, unit),
    },
    schema: object({
      allowance: createWeightRule(unit, ALLOWANCE_RANGES_G[bag].min, ALLOWANCE_RANGES_G[bag].max),
      emptyWeight: createWeightRule(unit, 0, MAX_EMPTY_WEIGHT_G),
    }),
    onSubmit({ allowance, emptyWeight }) {
      const weights = {
        allowanceG:
          allowance === suggestedText ? suggestedG : readWeightInput(allowance, unit, allowanceG),
        emptyWeightG: readWeightInput(emptyWeight, unit, emptyWeightG),
      };
      if (updateTrip((current) => setBagWeights(current, bag, weights))) onClose();
    },
  });

  return (
    <FormSheet title={BAG_LABELS[bag]} form={form} onClose={onClose}>
      <FieldRow>
        <TextField
          label={`Allowance (${unit.symbol})`}
          inputMode="decimal"
          {...form.bind('allowance')}
        />
        <TextField
          label={`Empty bag (${unit.symbol})`}
          inputMode="decimal"
          {...form.bind('emptyWeight')}
        />
      </FieldRow>
      <Text variant="caption">
        Your ticket has the real allowance. Item weights are estimates, so weigh the bag before you
        leave.
      </Text>
      {bag === 'carry' && (
        <FindingCard finding={describeCabinAllowance(trip, units)}>
          {form.values.allowance !== suggestedText && (
            <Button
              variant="tonal"
              label="Use the suggestion"
              onPress={() => form.setValues({ allowance: suggestedText })}
            />
          )}
        </FindingCard>
      )}
    </FormSheet>
  );
}
