// SCAFFOLD: not implemented yet.
import type { Trip } from '../../model/trip';

interface ImportButtonProps {
  trip: Trip;
  /** Imports the flights into this Compare option and not into the trip's own legs. */
  optionId?: string;
}

export function ImportButton(_props: ImportButtonProps): null {
  return null;
}
