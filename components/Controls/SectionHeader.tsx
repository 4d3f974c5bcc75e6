import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {MIN_TOUCH_SIZE, TRANSITION_MS, useTheme} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {ScalePressable} from './ScalePressable';

interface Props {
  title: string;
  /** Secondary text after the title, such as a count. */
  detail?: string;
  isCollapsed?: boolean;
  /** Makes the header a button with a chevron. */
  onToggle?(): void;
}

export function SectionHeader({
  title,
  detail,
  isCollapsed = false,
  onToggle,
}: Props) {
  const {colours} = useTheme();
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isCollapsed ? '-90deg' : '0deg', {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  const texts = (
    <View style={styles.texts}>
      <AppText
        role={onToggle ? undefined : 'heading'}
        variant="label"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="callout" tone="secondary">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
  if (!onToggle) {
    return <View style={[styles.header, styles.static]}>{texts}</View>;
  }
  return (
    <ScalePressable
      aria-label={detail ? `${title}, ${detail}` : title}
      aria-expanded={!isCollapsed}
      pressedScale={1}
      onPress={() => onToggle()}
      style={[styles.header, styles.toggle]}>
      {texts}
      <Animated.View style={chevronStyle}>
        <Icon icon={faChevronDown} size={13} color={colours.textSecondary} />
      </Animated.View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 6,
  },
  static: {paddingTop: 6, paddingBottom: 8},
  toggle: {minHeight: MIN_TOUCH_SIZE, paddingVertical: 6},
  texts: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flexShrink: 1},
});
