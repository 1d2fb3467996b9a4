import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '../components/AddButton';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabParamList } from '../routes';
import { SHADOWS } from '../theme/tokens';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Trips: { active: 'briefcase', inactive: 'briefcase-outline' },
  Today: { active: 'today', inactive: 'today-outline' },
  Settings: { active: 'settings', inactive: 'settings-outline' },
};

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 flex-row items-center justify-center gap-4"
      style={{ bottom: Math.max(insets.bottom + 5, 14) }}
    >
      <View
        role="tablist"
        className="h-tab-bar w-[230px] shrink flex-row rounded-full border border-edge bg-card px-3"
        style={SHADOWS.floating}
      >
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[name as keyof TabParamList];
          const tone = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center justify-center"
            >
              <Icon name={isActive ? icons.active : icons.inactive} size={26} color={tone} />
              <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <AddButton label="New trip" onPress={() => navigation.navigate('TripEditor')} />
    </View>
  );
}
