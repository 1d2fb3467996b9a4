import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { RadioChips, type Choice } from '../../../components/Chips';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../model/text';
import type { Units } from '../../../model/units';
import { getCountryName } from '../../../reference/places/countries';
import { useAppStore, useProfile, useUnits } from '../../../store/hooks';
import { ProfileSheet } from './ProfileSheet';

const UNIT_CHOICES: Choice<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function ProfileCard(): ReactElement {
  const { name, homeCountry, homeCurrency } = useProfile();
  const units = useUnits();
  const { updateProfile } = useAppStore();
  const [isEditing, setIsEditing] = useState(false);
  const summary = joinDetails([name, homeCountry && getCountryName(homeCountry), homeCurrency]);
  return (
    <>
      <RowCard>
        <ListRow
          icon="person-outline"
          title="About you"
          detail={summary || 'Name, home country and currency. All optional.'}
          onPress={() => setIsEditing(true)}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4 py-2">
          <Text variant="row">Units</Text>
          <RadioChips
            label="Units"
            choices={UNIT_CHOICES}
            value={units}
            onChange={(choice) => updateProfile((profile) => ({ ...profile, units: choice }))}
          />
        </View>
      </RowCard>
      {isEditing && <ProfileSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
