import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxChips } from '../../../components/Chips';
import { CollapsibleCard } from '../../../components/CollapsibleCard';
import type { FieldBinding } from '../../../components/fields/useForm';
import { ACTIVITIES, ACTIVITY_LABELS, type Activity } from '../../../model/activities';

const ACTIVITY_CHOICES = ACTIVITIES.map((value) => ({ value, label: ACTIVITY_LABELS[value] }));

export function ActivitiesCard({ value, onChange }: FieldBinding<Activity[]>): ReactElement {
  return (
    <CollapsibleCard
      icon="bicycle-outline"
      title="Activities"
      detail={value.map((activity) => ACTIVITY_LABELS[activity]).join(', ') || 'None chosen'}
    >
      <View className="px-4 py-3">
        <CheckboxChips
          label="Activities"
          choices={ACTIVITY_CHOICES}
          value={value}
          onChange={onChange}
        />
      </View>
    </CollapsibleCard>
  );
}
