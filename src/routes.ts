import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Section } from './model/section';
import type { Trip } from './model/trip';

export type TabParamList = { Trips: undefined; Today: undefined; Settings: undefined };

export interface SectionParams {
  tripId: string;
  /** The task to open, when a reminder led to the screen. */
  taskId?: string;
}

export type RootStackParamList = Record<Section, SectionParams> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `tripId`, starts from a copy of `copyOfId`, or creates a trip when both are absent. */
  TripEditor: { tripId?: string; copyOfId?: string } | undefined;
  Overview: { tripId: string };
  Sources: undefined;
};

/** The navigator resolves `tripId`, so a trip's screen never handles a missing trip. */
export interface TripScreenProps {
  trip: Trip;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
