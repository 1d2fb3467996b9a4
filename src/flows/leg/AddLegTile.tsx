import type { ReactElement } from 'react';
import { AddTile } from '../../components/AddTile';
import type { Trip } from '../../model/trip';
import { findMissingDirection } from '../../planning/flights/legSuggestions';

const LABELS = {
  outbound: 'Add the flight out',
  homebound: 'Add the flight home',
  onward: 'Add the next flight',
};

/** Names the leg that `useLegEditor`'s `addLeg` would suggest for `trip`. */
export function AddLegTile({ trip, onPress }: { trip: Trip; onPress: () => void }): ReactElement {
  return <AddTile label={LABELS[findMissingDirection(trip) ?? 'onward']} onPress={onPress} />;
}
