import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_TITLE_SCALE } from '../components/layout/AppBar';
import { Icon, type IconName } from '../components/primitives/Icon';
import { Text } from '../components/primitives/Text';
import { ListingsScreen } from '../screens/listings/ListingsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { spacing } from '../styles/theme';

import { Tab } from './navigators';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Map: { focused: 'map', unfocused: 'map-outline' },
  Listings: { focused: 'calendar', unfocused: 'calendar-outline' },
  Saved: { focused: 'star', unfocused: 'star-outline' },
};

export function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`map.tabs.${name}`),
        tabBarAccessibilityLabel: t(`map.tabs.${name}`),
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: spacing.xs },
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="tag"
            color={focused ? 'primary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {children}
          </Text>
        ),
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[name][focused ? 'focused' : 'unfocused']}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Listings" component={ListingsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
    </Tab.Navigator>
  );
}
