import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';

export function FirstTripIntro({ createAction }: { createAction: Action }): ReactElement {
  return (
    <View className="gap-3">
      <EmptyState
        icon="airplane-outline"
        title="No trips yet"
        description="Say where, when and on which passport. Runup works out the rest."
        action={createAction}
      />
      <RowCard>
        <ListRow
          icon="id-card-outline"
          title="Know before the gate"
          detail="Passport and entry rules, each with its source and date"
        />
        <ListRow
          icon="calendar-outline"
          title="Do things in time"
          detail="Tasks, packing and the moment to leave home"
        />
        <ListRow
          icon="lock-closed-outline"
          title="Offline and private"
          detail="No account. Your trips stay on this device"
        />
      </RowCard>
    </View>
  );
}
