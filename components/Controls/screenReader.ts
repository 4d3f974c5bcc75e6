/** Makes up for what React Native does not pass to VoiceOver. */
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  Platform,
  type AccessibilityProps,
} from 'react-native';

/** On iOS the message is queued, so that it and the current speech do not interrupt each other. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces the text of an `aria-live` view on iOS, which has no live regions. Null announces nothing. */
export function useLiveAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null && Platform.OS === 'ios') {
      announceMessage(text);
    }
  }, [text]);
}

/**
 * iOS has no trait for `role="tab"`, so the role is spoken as the value, as React
 * Native itself does for `checkbox` and `radio`.
 */
export function getTabProps(
  index: number,
  tabCount: number,
): AccessibilityProps {
  return Platform.OS === 'ios'
    ? {role: 'tab', 'aria-valuetext': `tab, ${index + 1} of ${tabCount}`}
    : {role: 'tab'};
}
