import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { RadioChips, type Choice } from '../../../components/Chips';
import { showToast } from '../../../components/feedback/feedbackStore';
import { Sheet } from '../../../components/layout/Sheet';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../model/dateFormat';
import { toIsoDate } from '../../../model/dates';
import type { Settings } from '../../../model/settings';
import { formatCount, formatList } from '../../../model/text';
import type { Trip } from '../../../model/trip';
import { useServices } from '../../../services/services';
import { applyRestore, listWrites } from '../../../store/backup/applyRestore';
import type { Backup } from '../../../store/backup/backupFile';
import {
  planRestore,
  type ConflictChoice,
  type ConflictChoices,
} from '../../../store/backup/restorePlan';
import { useAppStore } from '../../../store/hooks';

const MAX_LISTED_NAMES = 5;

const CONFLICT_CHOICES: Choice<ConflictChoice>[] = [
  { value: 'keepLocal', label: 'Keep mine' },
  { value: 'useBackup', label: 'Use backup' },
  { value: 'keepBoth', label: 'Keep both' },
];

function formatTimestamp(timestamp: string): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

function formatTripNames(trips: readonly Trip[]): string {
  const names = trips.slice(0, MAX_LISTED_NAMES).map(({ name }) => name);
  const remainingCount = trips.length - names.length;
  return formatList(remainingCount > 0 ? [...names, `${remainingCount} more`] : names);
}

function describeVersion(trip: Trip): string {
  return `changed ${formatTimestamp(trip.updatedAt)}, ${formatCount(trip.legs.length, 'flight')}, ${formatCount(trip.bookings.length, 'booking')}`;
}

function describeSettings({ remindersEnabled, fetchWeather }: Settings): string {
  return `Reminders ${remindersEnabled ? 'on' : 'off'}, weather ${fetchWeather ? 'on' : 'off'}`;
}

interface RestoreSheetProps {
  backup: Backup;
  onFailure: (error: unknown) => void;
  onClose: () => void;
}

export function RestoreSheet({ backup, onFailure, onClose }: RestoreSheetProps): ReactElement {
  const store = useAppStore();
  const { storage } = useServices();
  // A snapshot, so that the preview does not change while the restore writes.
  const [state] = useState(store.state.getState);
  const [choices, setChoices] = useState<ConflictChoices>({});
  const [isRestoring, setIsRestoring] = useState(false);
  const plan = useMemo(() => planRestore(state, backup, choices), [state, backup, choices]);
  const { newTrips, unchangedTripCount, conflicts, changes } = plan;

  async function restoreBackup(): Promise<void> {
    setIsRestoring(true);
    // A failed write shows the app-wide banner, which offers the retry.
    if (await applyRestore(store, storage, plan))
      showToast({ status: 'pass', message: 'Backup restored' });
    onClose();
  }

  const footer =
    listWrites(plan).length > 0 ? (
      <Button
        isLarge
        label="Restore"
        isBusy={isRestoring}
        onPress={() => restoreBackup().catch(onFailure)}
      />
    ) : (
      <Button isLarge variant="outline" label="Nothing to restore" onPress={onClose} />
    );

  return (
    <Sheet title="Restore from a backup" onClose={onClose} footer={footer}>
      <Text>{`Saved ${formatTimestamp(backup.createdAt)} with ${formatCount(backup.trips.length, 'trip')}.`}</Text>
      <RowCard>
        <ListRow
          icon="add"
          title={`${formatCount(newTrips.length, 'trip')} to add`}
          detail={formatTripNames(newTrips)}
        />
        {unchangedTripCount > 0 && (
          <ListRow
            icon="checkmark"
            title={`${formatCount(unchangedTripCount, 'trip')} already here`}
          />
        )}
        {changes.chats.length > 0 && (
          <ListRow
            icon="chatbubbles-outline"
            title={`${formatCount(changes.chats.length, 'chat')} to add to`}
          />
        )}
        {changes.profile && (
          <ListRow
            icon="person-outline"
            title="Personal details and contacts"
            detail="Fills in what is empty here and replaces nothing"
          />
        )}
        {changes.settings && (
          <ListRow
            icon="options-outline"
            title="Settings"
            detail={describeSettings(changes.settings)}
          />
        )}
      </RowCard>
      {conflicts.length > 0 && (
        <SectionHeading title="Trips that differ" hint="Choose which version to keep." />
      )}
      {conflicts.map(({ local, restored }) => (
        <Card key={local.id}>
          <Text variant="row">{local.name}</Text>
          <Text variant="caption">{`Mine: ${describeVersion(local)}\nBackup: ${describeVersion(restored)}`}</Text>
          <RadioChips
            label={`Version of ${local.name}`}
            choices={CONFLICT_CHOICES}
            value={choices[local.id] ?? 'keepLocal'}
            onChange={(choice) => setChoices({ ...choices, [local.id]: choice })}
          />
        </Card>
      ))}
      <Text variant="caption">A restore never turns on Ask or fetched rates.</Text>
    </Sheet>
  );
}
