import type { ComponentType } from 'react';
import { AskScreen } from '../features/ask/AskScreen';
import { CompareScreen } from '../features/compare/CompareScreen';
import { ConnectionsScreen } from '../features/connections/ConnectionsScreen';
import { DepartureDayScreen } from '../features/departureDay/DepartureDayScreen';
import { DocumentsScreen } from '../features/documents/DocumentsScreen';
import { EmergencyScreen } from '../features/emergency/EmergencyScreen';
import { ExportScreen } from '../features/export/ExportScreen';
import { HealthScreen } from '../features/health/HealthScreen';
import { ItineraryScreen } from '../features/itinerary/ItineraryScreen';
import { MoneyScreen } from '../features/money/MoneyScreen';
import { OverviewScreen } from '../features/overview/OverviewScreen';
import { PackingScreen } from '../features/packing/PackingScreen';
import { TimelineScreen } from '../features/timeline/TimelineScreen';
import type { Section } from '../model/section';
import type { TripScreenProps } from '../routes';

export type TripRouteName = Section | 'Overview';

/** Getters, so that Metro's inline requires load a screen's modules only when it opens. */
export const TRIP_SCREEN_GETTERS: Record<TripRouteName, () => ComponentType<TripScreenProps>> = {
  Overview: () => OverviewScreen,
  Documents: () => DocumentsScreen,
  Connections: () => ConnectionsScreen,
  Compare: () => CompareScreen,
  Packing: () => PackingScreen,
  Timeline: () => TimelineScreen,
  DepartureDay: () => DepartureDayScreen,
  Health: () => HealthScreen,
  Money: () => MoneyScreen,
  Itinerary: () => ItineraryScreen,
  Ask: () => AskScreen,
  Emergency: () => EmergencyScreen,
  Export: () => ExportScreen,
};
