import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './accountRoutes';
import type { DiscoveryParamList } from './discoveryRoutes';
import type { EditorParamList } from './editorRoutes';

export type TabParamList = {
  Map: undefined;
  Listings: undefined;
  Saved: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  DiscoveryParamList &
  EditorParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Declaration merging needs an interface. It types every `useNavigation()` call.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
