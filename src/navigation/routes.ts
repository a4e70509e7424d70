import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AppSelection } from '../types/screenTime';

export type TabParamList = {
  Home: undefined;
  Report: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Welcome: undefined;
  Permission: undefined;
  PickApps: undefined;
  /** During set-up, `selection` is not stored until the limit is saved with it. */
  SetLimit:
    { selection?: AppSelection; followsAppChange?: boolean } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AskForTime: undefined;
  Appearance: undefined;
  History: undefined;
  Troubleshooting: undefined;
  PrivacyPolicy: undefined;
  About: undefined;
  EraseData: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
