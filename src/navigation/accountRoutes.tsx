import { SignInLinkScreen } from '../screens/auth/SignInLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DisplayNameScreen } from '../screens/profile/DisplayNameScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';

import { Stack } from './navigators';

export type AccountParamList = {
  SignIn: undefined;
  SignInLink: { token: string };
  Profile: undefined;
  DisplayName: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
  </>
);
