import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import { isValidElement, type ComponentType, type ReactElement } from 'react';

import { createQueryClient } from '../src/api/queryClient';
import { AppProviders } from '../src/bootstrap/AppProviders';

import { createTestEnvironment, type EnvironmentOptions } from './environment';

const Stack = createNativeStackNavigator();

/** Returns the app's query client without retry delays. */
export function createTestQueryClient() {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0 },
    mutations,
  });
  return queryClient;
}

function PreviousScreen() {
  return null;
}

/**
 * Mounts a screen component, or any element, under the app's providers with fake services.
 * `navigations` collects each navigation to another route as `{ name, params }`, and Back
 * unmounts the screen.
 */
export async function renderScreen<Props>(
  subject: ComponentType<Props> | ReactElement,
  { params, ...options }: EnvironmentOptions & { params?: object } = {},
) {
  const environment = createTestEnvironment(options);
  const queryClient = createTestQueryClient();
  const navigationRef = createNavigationContainerRef();
  const navigations: NavigationAction['payload'][] = [];
  const Subject = (isValidElement(subject) ? () => subject : subject) as ComponentType;

  const { unmount } = render(
    <AppProviders services={environment.services} queryClient={queryClient}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => navigations.push(payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={Subject} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), { interval: 5 });
  return { ...environment, queryClient, navigations, unmount, user: userEvent.setup() };
}
