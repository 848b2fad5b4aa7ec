import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from '../services/ServicesContext';
import { getNavigationTheme } from '../styles/libraryThemes';
import { useTheme } from '../styles/theme';

import { TabNavigator } from './TabNavigator';
import { accountRoutes } from './accountRoutes';
import { createLinkingOptions } from './deepLinks';
import { discoveryRoutes } from './discoveryRoutes';
import { editorRoutes } from './editorRoutes';
import { Stack } from './navigators';

/** The Map mounts under the News panel, so it is loaded by the time the panel closes. */
const NEWS_STATE: InitialState = { routes: [{ name: 'Tabs' }, { name: 'News' }] };

interface NavigationProps {
  shouldOpenNews: boolean;
  onReady?: () => void;
}

export function Navigation({ shouldOpenNews, onReady }: NavigationProps) {
  const theme = useTheme();
  const { linking } = useServices();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const linkingOptions = useMemo(() => createLinkingOptions(linking), [linking]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linkingOptions}
      initialState={shouldOpenNews ? NEWS_STATE : undefined}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {discoveryRoutes}
        {accountRoutes}
        {editorRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
