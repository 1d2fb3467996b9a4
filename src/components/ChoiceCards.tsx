import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Status } from '../model/finding';
import { joinPhrases } from '../model/text';
import type { Choice } from './Chips';
import { Grid } from './Grid';
import { Icon, type IconName } from './Icon';
import { StatusBadge } from './StatusBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CardChoice<Value extends string> extends Choice<Value> {
  icon: IconName;
  description?: string;
  badge?: { status: Status; label: string };
}

interface ChoiceCardsProps<Value extends string> {
  label: string;
  choices: readonly CardChoice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceCards<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceCardsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              label={joinPhrases([choice.label, choice.description, choice.badge?.label])}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              className={`grow gap-1 rounded-card border-2 bg-card p-3 ${isSelected ? 'border-info' : 'border-edge'}`}
            >
              <View className="mb-1 flex-row justify-between">
                <Icon name={choice.icon} size={24} color={isSelected ? 'info' : 'navy'} />
                <Icon
                  name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                  color={isSelected ? 'info' : 'muted'}
                />
              </View>
              <Text variant="label">{choice.label}</Text>
              {choice.description ? <Text variant="caption">{choice.description}</Text> : null}
              {choice.badge && (
                <View className="grow justify-end pt-1">
                  <StatusBadge {...choice.badge} />
                </View>
              )}
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}
