import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { dialNumber } from '../../../components/openLink';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinPhrases } from '../../../model/text';
import type { EmergencyCall } from '../../../planning/emergency/localNumbers';

/** The longest number that fits a 320 dp screen at the largest size. */
const MAX_SHORT_NUMBER_LENGTH = 6;

export const DISPUTED_LABEL = 'Verify: sources differ';

export function CallTile({ call }: { call: EmergencyCall }): ReactElement {
  const { label, phone, condition, isDisputed } = call;
  return (
    <Touchable
      label={joinPhrases([`Call ${phone}`, label, condition, isDisputed && DISPUTED_LABEL])}
      onPress={() => dialNumber(phone)}
      className="flex-row items-center gap-3 rounded-tile bg-danger px-5 py-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone="on-danger">
          {label}
        </Text>
        <Text
          variant={phone.length > MAX_SHORT_NUMBER_LENGTH ? 'heading' : 'code'}
          tone="on-danger"
        >
          {phone}
        </Text>
        {condition && <Text tone="on-danger">{condition}</Text>}
        {isDisputed && <StatusBadge status="verify" label={DISPUTED_LABEL} />}
      </View>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-on-danger">
        <Icon name="call" size={26} color="danger" />
      </View>
    </Touchable>
  );
}
