import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {faCircleInfo} from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {CARD_PADDING, MIN_TOUCH_SIZE, RADII, useTheme} from '../../styles';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Pill} from './Pill';
import {ScalePressable} from './ScalePressable';
import {useLiveAnnouncement} from './screenReader';

interface Props {
  message: string;
  title?: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconDefinition;
  actions?: {label: string; onPress(): void}[];
  /** False on a screen that is mounted but not in front. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
  isAnnounced = true,
  style,
}: Props) {
  const {colours} = useTheme();
  const spokenText = title ? `${title}. ${message}` : message;
  useLiveAnnouncement(isAnnounced ? spokenText : null);
  const {color, backgroundColor, defaultIcon} = {
    info: {
      color: colours.primary,
      backgroundColor: colours.primaryTint,
      defaultIcon: faCircleInfo,
    },
    warning: {
      color: colours.warning,
      backgroundColor: colours.warningTint,
      defaultIcon: faTriangleExclamation,
    },
    danger: {
      color: colours.danger,
      backgroundColor: colours.dangerTint,
      defaultIcon: faCircleExclamation,
    },
  }[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      collapsable={false}
      style={[styles.notice, {backgroundColor}, style]}>
      <View style={styles.icon}>
        <Icon icon={icon ?? defaultIcon} size={16} color={color} />
      </View>
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="callout" color={color} style={styles.message}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <ScalePressable
                key={label}
                onPress={() => onPress()}
                style={styles.action}>
                <Pill
                  label={label}
                  color={color}
                  backgroundColor={colours.surface}
                  isLarge
                />
              </ScalePressable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
    borderRadius: RADII.field,
  },
  icon: {paddingTop: 2},
  content: {flex: 1},
  message: {fontSize: 14, fontWeight: '500'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginTop: 4,
    marginBottom: -4,
  },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
