import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Choice } from '../../../components/Chips';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import { SelectField } from '../../../components/fields/SelectField';
import { StepperRow } from '../../../components/fields/StepperRow';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import type { FieldBinding } from '../../../components/fields/useForm';
import { formatDuration } from '../../../model/dateFormat';
import type { Preferences } from '../../../model/preferences';

const PRIORITIES: Choice<Preferences['priority']>[] = [
  { value: 'simpler', label: 'A simpler journey' },
  { value: 'cheaper', label: 'A cheaper journey' },
  { value: 'faster', label: 'A faster journey' },
];

const SEATS: Choice<Preferences['seat']>[] = [
  { value: 'any', label: 'No preference' },
  { value: 'window', label: 'Window' },
  { value: 'aisle', label: 'Aisle' },
];

export function PreferencesCard({ value, onChange }: FieldBinding<Preferences>): ReactElement {
  function bindPreference<Name extends keyof Preferences>(
    name: Name,
  ): FieldBinding<Preferences[Name]> {
    return {
      value: value[name],
      onChange: (fieldValue) => onChange({ ...value, [name]: fieldValue }),
    };
  }
  return (
    <CollapsibleCard
      icon="options-outline"
      title="Flying preferences"
      detail="Layovers, seat and who comes along"
    >
      <View className="gap-3 p-4">
        <SelectField
          label="What matters most"
          choices={PRIORITIES}
          {...bindPreference('priority')}
        />
        <SelectField label="Seat" choices={SEATS} {...bindPreference('seat')} />
      </View>
      <SwitchRow label="Direct flights preferred" {...bindPreference('prefersDirect')} />
      <SwitchRow label="No overnight layovers" {...bindPreference('avoidsOvernightLayovers')} />
      <StepperRow
        label="My shortest layover"
        min={0}
        max={360}
        step={30}
        formatValue={(minutes) => (minutes === 0 ? 'Any' : formatDuration(minutes))}
        {...bindPreference('minLayoverMinutes')}
      />
      <SwitchRow label="Travelling with children" {...bindPreference('hasChildren')} />
      <SwitchRow label="Travelling with other adults" {...bindPreference('hasCompanions')} />
      <SwitchRow label="Assistance at the airport" {...bindPreference('needsAssistance')} />
    </CollapsibleCard>
  );
}
