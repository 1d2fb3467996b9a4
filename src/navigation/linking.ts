import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { SECTIONS } from '../model/section';
import type { RootStackParamList } from '../routes';

/** Gives each screen a URL in a browser, so that back and reload keep the current screen. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Trips: '', Today: 'today', Settings: 'settings' } },
      TripEditor: 'edit',
      Sources: 'sources',
      Overview: 'trips/:tripId',
      ...Object.fromEntries(
        SECTIONS.map((section) => [section, `trips/:tripId/${section.toLowerCase()}`]),
      ),
    },
  },
};
