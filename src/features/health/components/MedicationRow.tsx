import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CARD_CLASSES } from '../../../components/Card';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Medication } from '../../../model/health';
import { formatCount, joinPhrases } from '../../../model/text';
import { isControlledMedication } from '../../../planning/health/medicationRestrictions';
import { SHADOWS } from '../../../theme/tokens';

interface MedicationRowProps {
  medication: Medication;
  quantity: number | undefined;
  formula: string;
  onEdit: (medication: Medication) => void;
}

function getBadgeLabel(medication: Medication): string | undefined {
  if (medication.restricted) return 'Marked restricted';
  return isControlledMedication(medication) ? 'Often controlled' : undefined;
}

export const MedicationRow = memo(function MedicationRow({
  medication,
  quantity,
  formula,
  onEdit,
}: MedicationRowProps): ReactElement {
  const badgeLabel = getBadgeLabel(medication);
  const doses = quantity ? formatCount(quantity, 'dose') : undefined;
  return (
    <Touchable
      label={joinPhrases([medication.name, doses, formula, badgeLabel])}
      accessibilityHint="Edits this medicine"
      onPress={() => onEdit(medication)}
      className={`flex-row items-center gap-3 p-4 ${CARD_CLASSES}`}
      style={SHADOWS.card}
    >
      <View className="flex-1 gap-1">
        <Text variant="row">{medication.name}</Text>
        <Text variant="caption">{formula}</Text>
        {badgeLabel && <StatusBadge status="warn" label={badgeLabel} />}
      </View>
      {quantity !== undefined && (
        <Text variant="numeral">
          {quantity}
          <Text variant="caption">{quantity === 1 ? ' dose' : ' doses'}</Text>
        </Text>
      )}
    </Touchable>
  );
});
