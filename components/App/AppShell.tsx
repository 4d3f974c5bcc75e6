import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme, type Theme} from '../../styles';
import {HapticsContext, PortalHost} from '../Controls';
import {useAppContext} from '../Hooks/useAppContext';
import {useLaunchPhase} from '../Hooks/useLaunchPhase';
import {DialogHost} from './DialogHost';
import {RootNavigator} from './RootNavigator';
import {ToastHost} from './ToastHost';

function createNavigationTheme({isDark, colours}: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colours.primary,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.border,
      notification: colours.danger,
    },
  };
}

/** Layers, from the bottom: screens, sheets and dialogs in opening order, the toast. */
export function AppShell() {
  const {haptics} = useAppContext().services;
  const phase = useLaunchPhase();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <View style={[styles.shell, {backgroundColor: theme.colours.background}]}>
      {phase && (
        <HapticsContext value={haptics}>
          <NavigationContainer theme={navigationTheme}>
            <PortalHost>
              <RootNavigator phase={phase} />
              <DialogHost />
            </PortalHost>
            <ToastHost />
          </NavigationContainer>
        </HapticsContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {flex: 1, overflow: 'hidden'},
});
