import type {ReactNode, Ref} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_MARGIN, SECTION_GAP} from '../../styles';

export interface ScreenBodyProps {
  children: ReactNode;
  /** False when `children` is a list of its own; it then gets no margins or bottom inset. */
  isScrollable?: boolean;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

interface Props extends ScreenBodyProps {
  /** Scrolls with the content, without margins. */
  header?: ReactNode;
  /** False above the tab bar, which covers the inset. */
  hasBottomInset?: boolean;
}

export function ScreenBody({
  children,
  isScrollable = true,
  footer,
  contentStyle,
  scrollRef,
  header,
  hasBottomInset = true,
}: Props) {
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  return (
    <>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[
            styles.scrollContent,
            !footer && {paddingBottom: bottomInset},
          ]}>
          {header}
          <View style={[styles.content, contentStyle]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>
          {header}
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, SCREEN_MARGIN)},
          ]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: SECTION_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: SCREEN_MARGIN,
  },
  footer: {gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
