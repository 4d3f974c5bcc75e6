import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles, useTheme} from '../../../styles';
import {AppText, Icon, ScalePressable, type MenuItem} from '../../Controls';

interface Props {
  actions: MenuItem[];
  /** `isRevealed` is true from the start of a swipe until the row has closed. */
  children(isRevealed: boolean): ReactNode;
}

const ACTION_WIDTH = 60;

export function SwipeableRow({actions, children}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);

  // The buttons mount only once a swipe starts, which keeps rows cheap and out of the focus order.
  function renderActions() {
    return (
      <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
        {isRevealed &&
          actions.map(({label, icon, isDestructive, onPress}) => {
            const color = isDestructive ? colours.onDanger : colours.primary;
            return (
              <ScalePressable
                key={label}
                pressedScale={1}
                onPress={() => {
                  swipeableRef.current?.close();
                  onPress();
                }}
                style={[styles.action, isDestructive && styles.destructive]}>
                <Icon icon={icon} size={16} color={color} />
                <AppText
                  variant="captionStrong"
                  color={color}
                  allowFontScaling={false}>
                  {label}
                </AppText>
              </ScalePressable>
            );
          })}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.content}>
      {children(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    content: {backgroundColor: colours.surface},
    actions: {flexDirection: 'row'},
    action: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 4,
      backgroundColor: colours.fill,
    },
    destructive: {backgroundColor: colours.danger},
  }),
);
