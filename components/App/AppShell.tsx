import {NavigationContainer} from '@react-navigation/native';
import {useLaunchPhase} from '../Hooks/useLaunchPhase';
import {DialogHost} from './DialogHost';
import {OverlayProvider} from './OverlayProvider';
import {RootNavigator} from './RootNavigator';
import {ToastHost} from './ToastHost';

export function AppShell() {
  const phase = useLaunchPhase();
  if (!phase) {
    return null;
  }
  return (
    <NavigationContainer>
      <OverlayProvider>
        <RootNavigator phase={phase} />
        <DialogHost />
      </OverlayProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
