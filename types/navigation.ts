import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CounterType} from '../lib/Domain/counter';

export type TabParamList = {
  Counters: undefined;
  Calendar: undefined;
  Join: undefined;
  Settings: undefined;
};

type CounterParams = {counterId: string};

export type RootStackParamList = {
  Welcome: undefined;
  NotificationPrompt: undefined;
  RestoreIdentity: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Counter: CounterParams;
  /** Edits `counterId`, or creates a counter of `type` on the calendar date `date`. */
  CounterForm:
    {counterId?: string; type?: CounterType; date?: string} | undefined;
  Clicker: CounterParams;
  FullScreenCountdown: CounterParams;
  Share: CounterParams;
  Invite: {token: string};
  Groups: undefined;
  Pro: undefined;
  ApiKeys: undefined;
  WidgetHelp: undefined;
  LinkPhone: undefined;
  YourData: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
