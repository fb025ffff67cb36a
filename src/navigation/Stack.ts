import { createNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CaseParamList } from './caseRoutes';
import type { ConciliationParamList } from './conciliationRoutes';
import type { OfficialDataParamList } from './officialDataRoutes';
import type { SendParamList } from './sendRoutes';
import type { SettingsParamList } from './settingsRoutes';
import type { WizardParamList } from './wizardRoutes';

export type RootParamList = CaseParamList &
  WizardParamList &
  SendParamList &
  ConciliationParamList &
  OfficialDataParamList &
  SettingsParamList;

export type RootNavigation = NativeStackNavigationProp<RootParamList>;
export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export const Stack = createNativeStackNavigator<RootParamList>();

/** For navigation from outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
