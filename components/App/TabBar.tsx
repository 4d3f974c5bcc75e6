import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faLayerGroup} from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {
  createThemedStyles,
  MAX_DISPLAY_FONT_SCALE,
  useTheme,
} from '../../styles';
import type {TabParamList} from '../../types/navigation';
import {
  AppText,
  getTabProps,
  Icon,
  ScalePressable,
  type IconDefinition,
} from '../Controls';

type Props = BottomTabBarProps;

const TAB_ICONS: Record<keyof TabParamList, IconDefinition> = {
  Counters: faLayerGroup,
  Calendar: faCalendarDays,
  Join: faQrcode,
  Settings: faGear,
};

export function TabBar({state, navigation, insets}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(({key, name}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colours.primary : colours.textSecondary;
        return (
          <ScalePressable
            key={key}
            {...getTabProps(index, state.routes.length)}
            aria-label={name}
            aria-selected={isSelected}
            pressedScale={0.92}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}>
            <Icon
              icon={TAB_ICONS[name as keyof TabParamList]}
              size={22}
              color={color}
            />
            <AppText
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              style={styles.label}>
              {name}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colours.border,
      backgroundColor: colours.surface,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      gap: 4,
      paddingTop: 9,
      paddingBottom: 4,
    },
    label: {fontSize: 11, lineHeight: 14},
  }),
);
