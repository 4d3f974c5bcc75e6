import type {ReactNode} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ColourName} from '../../lib/Domain/appearance';
import {PALETTES, useTheme} from '../../styles';

interface Props {
  /** Fills the status bar area with this palette's `base`, to continue a HeroHeader. */
  heroColour?: ColourName;
  children: ReactNode;
}

/** The root of every screen: background, status bar, top inset and keyboard avoidance. */
export function ScreenFrame({heroColour, children}: Props) {
  const {colours, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const statusBarColour = heroColour && PALETTES[heroColour].base;
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, {backgroundColor: colours.background}]}>
      <StatusBar
        barStyle={heroColour || isDark ? 'light-content' : 'dark-content'}
      />
      <View style={{height: insets.top, backgroundColor: statusBarColour}} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
