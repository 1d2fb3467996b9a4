import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SourceLine } from '../../../components/SourceLine';
import { StatusBadge } from '../../../components/StatusBadge';
import { Text } from '../../../components/Text';
import { formatList } from '../../../model/text';
import {
  getSocketFit,
  PLUG_ADVICE,
  VOLTAGE_ADVICE,
  type PowerAdvice,
  type PowerCheck,
} from '../../../planning/packing/power';
import { POWER_CITATION, type MainsSupply } from '../../../reference/packing/power';
import { getCountryNameInSentence } from '../../../reference/places/countries';
import { SocketDrawing } from './SocketDrawing';

const SOCKET_FIT_LABELS = { all: 'Yours fit', some: 'Some fit', none: 'Adapter' };

/** "230 V, 50 Hz" */
function formatSupply({ voltages, frequenciesHz }: MainsSupply): string {
  return `${formatList(voltages.map(String), 'or')} V, ${formatList(frequenciesHz.map(String), 'or')} Hz`;
}

function AdviceText({ advice }: { advice: PowerAdvice }): ReactElement {
  return (
    <View className="gap-1.5">
      <StatusBadge status={advice.status} label={advice.title} />
      <Text>{advice.reason}</Text>
    </View>
  );
}

export const PowerCard = memo(function PowerCard({ check }: { check: PowerCheck }): ReactElement {
  const { supply, homeSupply, plugFit } = check;
  const voltageAdvice = VOLTAGE_ADVICE[check.voltageMatch];
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        Plugs in {getCountryNameInSentence(check.countryCode)}
      </Text>
      {supply && (
        <View className="flex-row flex-wrap gap-3">
          {supply.plugTypes.map((type) => (
            <View key={type} className="items-center">
              <SocketDrawing type={type} />
              <Text variant="badge" className="mt-1">
                Type {type}
              </Text>
              {homeSupply && (
                <Text variant="caption">{SOCKET_FIT_LABELS[getSocketFit(homeSupply, type)]}</Text>
              )}
            </View>
          ))}
        </View>
      )}
      <AdviceText advice={PLUG_ADVICE[plugFit]} />
      {voltageAdvice && <AdviceText advice={voltageAdvice} />}
      {supply && (
        <View>
          <Text variant="row">{formatSupply(supply)}</Text>
          {homeSupply && (
            <Text variant="caption">
              At home in {getCountryNameInSentence(check.homeCountryCode)}:{' '}
              {formatSupply(homeSupply)}, type {formatList(homeSupply.plugTypes, 'or')}
            </Text>
          )}
          <View className="-mb-2 mt-3 border-t border-edge pt-1">
            <SourceLine citation={POWER_CITATION} />
          </View>
        </View>
      )}
    </Card>
  );
});
