import { useState, type ReactElement } from 'react';
import { RowCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { ImportSheet } from '../../../flows/import/ImportSheet';
import { describeEntries } from '../../../flows/import/ReviewStep';
import type { Trip } from '../../../model/trip';
import { mergeEntries } from '../../../planning/import/applyImport';
import type { TripEntries } from '../../../planning/import/reviewItems';

interface ImportCardProps {
  /** What the new trip will be saved with. Undefined before the first import. */
  entries: TripEntries | undefined;
  /** Builds the trip that the form describes so far. */
  buildDraftTrip: () => Trip;
  onChange: (entries: TripEntries | undefined) => void;
}

export function ImportCard({ entries, buildDraftTrip, onChange }: ImportCardProps): ReactElement {
  const [draftTrip, setDraftTrip] = useState<Trip>();
  return (
    <>
      <RowCard>
        {entries && (
          <ListRow
            icon="checkmark"
            title={`${describeEntries(entries)} added`}
            detail="Saved with this trip"
            trailing={
              <IconButton
                icon="trash-outline"
                label={`Remove ${describeEntries(entries)}`}
                onPress={() => onChange(undefined)}
              />
            }
          />
        )}
        <ListRow
          icon="mail-open-outline"
          title={entries ? 'Add another confirmation' : 'Start from a confirmation'}
          detail={entries ? undefined : 'Fills in your route, dates and flights'}
          onPress={() => setDraftTrip({ ...buildDraftTrip(), ...entries })}
        />
      </RowCard>
      {draftTrip && (
        <ImportSheet
          trip={draftTrip}
          onSave={(imported) => {
            onChange(mergeEntries(draftTrip, imported));
            setDraftTrip(undefined);
          }}
          onClose={() => setDraftTrip(undefined)}
        />
      )}
    </>
  );
}
