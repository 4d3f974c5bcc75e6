import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  createThemedStyles,
  RADII,
  SCREEN_MARGIN,
  SECTION_GAP,
} from '../../styles';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {useSheetMotion} from './useSheetMotion';

export interface SheetPanelProps {
  /** Also names the sheet for screen readers. */
  title: string;
  /** Omits the title bar, for content that shows its own heading and way out. */
  isTitleHidden?: boolean;
  onClose(): void;
  children: ReactNode;
  /** False when `children` is a list of its own; the sheet then takes the full height, without margins. */
  isScrollable?: boolean;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
}

export function SheetPanel({
  title,
  isTitleHidden,
  onClose,
  children,
  isScrollable = true,
  footer,
}: SheetPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {backdropStyle, panelStyle, dragGesture} = useSheetMotion(onClose);

  // VoiceOver and TalkBack do not announce an overlay that is not a native modal.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  // A tap meant to hide the keyboard must not discard what was typed.
  function handleBackdropPress() {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onClose();
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={handleBackdropPress}
        style={[
          isScrollable && styles.filling,
          {minHeight: insets.top + SCREEN_MARGIN},
        ]}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !isScrollable && styles.filling,
          {paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN)},
          panelStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            {!isTitleHidden && (
              <View style={styles.titleBar}>
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={3}
                  style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  icon={faXmark}
                  label="Close"
                  variant="tinted"
                  size={32}
                  onPress={onClose}
                />
              </View>
            )}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.filling}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    container: {flex: 1},
    backdrop: {...StyleSheet.absoluteFill, backgroundColor: colours.backdrop},
    filling: {flex: 1},
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colours.sheet,
    },
    grabber: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginTop: 7,
      marginBottom: 2,
      borderRadius: RADII.pill,
      backgroundColor: colours.switchTrack,
    },
    titleBar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingLeft: SCREEN_MARGIN + 2,
      paddingRight: 10,
      paddingBottom: 8,
    },
    title: {flex: 1, paddingVertical: 8},
    scroll: {flexGrow: 0},
    content: {gap: SECTION_GAP, paddingHorizontal: SCREEN_MARGIN},
    footer: {gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: SECTION_GAP},
  }),
);
