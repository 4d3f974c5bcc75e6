import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../../types/navigation';
import type {LaunchPhase} from '../Hooks/useLaunchPhase';
import {ClickerModal} from '../Modals/Clicker/ClickerModal';
import {CounterFormModal} from '../Modals/CounterForm/CounterFormModal';
import {FullScreenCountdownModal} from '../Modals/FullScreenCountdown/FullScreenCountdownModal';
import {GroupsModal} from '../Modals/Groups/GroupsModal';
import {InviteModal} from '../Modals/Invite/InviteModal';
import {ProModal} from '../Modals/Pro/ProModal';
import {RestoreIdentityModal} from '../Modals/RestoreIdentity/RestoreIdentityModal';
import {ShareModal} from '../Modals/Share/ShareModal';
import {ApiKeysScreen} from '../Screens/ApiKeys/ApiKeysScreen';
import {CounterScreen} from '../Screens/Counter/CounterScreen';
import {LinkPhoneScreen} from '../Screens/LinkPhone/LinkPhoneScreen';
import {NotificationPromptScreen} from '../Screens/Welcome/NotificationPromptScreen';
import {WelcomeScreen} from '../Screens/Welcome/WelcomeScreen';
import {WidgetHelpScreen} from '../Screens/WidgetHelp/WidgetHelpScreen';
import {YourDataScreen} from '../Screens/YourData/YourDataScreen';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A natively presented modal would cover the app's sheets, dialogs and toasts on iOS.
const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;

interface Props {
  phase: LaunchPhase;
}

export function RootNavigator({phase}: Props) {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {phase === 'welcome' && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {phase === 'notification_prompt' && (
        <Stack.Screen
          name="NotificationPrompt"
          component={NotificationPromptScreen}
        />
      )}
      {phase === 'main' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Counter" component={CounterScreen} />
          <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
          <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
          <Stack.Screen name="LinkPhone" component={LinkPhoneScreen} />
          <Stack.Screen name="YourData" component={YourDataScreen} />
          <Stack.Group screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="CounterForm" component={CounterFormModal} />
            <Stack.Screen name="Clicker" component={ClickerModal} />
            <Stack.Screen
              name="FullScreenCountdown"
              component={FullScreenCountdownModal}
            />
            <Stack.Screen name="Share" component={ShareModal} />
            <Stack.Screen name="Invite" component={InviteModal} />
            <Stack.Screen name="Groups" component={GroupsModal} />
            <Stack.Screen name="Pro" component={ProModal} />
          </Stack.Group>
        </>
      )}
      <Stack.Screen
        name="RestoreIdentity"
        navigationKey={phase}
        component={RestoreIdentityModal}
        options={MODAL_OPTIONS}
      />
    </Stack.Navigator>
  );
}
