// SCAFFOLD: not implemented yet.
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { SECTION_TITLES } from '../../model/section';
import type { TripScreenProps } from '../../routes';

export function ExportScreen({ trip }: TripScreenProps): ReactElement {
  return <Screen title={SECTION_TITLES.Export} overline={trip.name} />;
}
