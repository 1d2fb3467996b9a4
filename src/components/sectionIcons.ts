import type { Section } from '../model/section';
import type { IconName } from './Icon';

export const SECTION_ICONS: Record<Section, IconName> = {
  Documents: 'id-card-outline',
  Connections: 'airplane-outline',
  Compare: 'git-compare-outline',
  Packing: 'bag-handle-outline',
  Timeline: 'calendar-outline',
  DepartureDay: 'alarm-outline',
  Health: 'medkit-outline',
  Money: 'wallet-outline',
  Itinerary: 'map-outline',
  Ask: 'chatbubbles-outline',
  Emergency: 'call-outline',
  Export: 'share-outline',
};
