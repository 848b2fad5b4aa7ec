import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/primitives/Icon';
import { MapScreen } from '../screens/map/MapScreen';
import { typography, useTheme } from '../styles/theme';

import { savedTab } from './accountRoutes';
import { listingsTab } from './listingRoutes';
import { Tab } from './navigators';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Map: { focused: 'map', unfocused: 'map-outline' },
  Listings: { focused: 'calendar', unfocused: 'calendar-outline' },
  Saved: { focused: 'star', unfocused: 'star-outline' },
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`map.tabs.${name}`),
        tabBarAccessibilityLabel: t(`map.tabs.${name}`),
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: typography.tag,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      {listingsTab}
      {savedTab}
    </Tab.Navigator>
  );
}
