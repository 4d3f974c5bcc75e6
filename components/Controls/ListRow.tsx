import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {CARD_PADDING, ROW_HEIGHT, useTheme} from '../../styles';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {RowPressable} from './RowPressable';
import {useIsStackedLayout} from './useIsStackedLayout';

interface Props extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  subtitle?: string;
  value?: string;
  icon?: IconDefinition;
  /** Replaces `icon`, for an IconTile or an Avatar. */
  leading?: ReactNode;
  /** Pills or chips: before `trailing`, or below the label with large text. */
  accessory?: ReactNode;
  /** May contain buttons only when the row itself has no `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row that is not destructive and has no `trailing`. */
  hasChevron?: boolean;
  isStrong?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  subtitle,
  value,
  icon,
  leading,
  accessory,
  trailing,
  onPress,
  isStrong,
  isDestructive,
  isDisabled,
  hasChevron = onPress !== undefined && !isDestructive && !trailing,
  ...accessibilityProps
}: Props) {
  const {colours} = useTheme();
  const isStacked = useIsStackedLayout();
  const inlineAccessory = !isStacked && accessory;
  const content = (
    <>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      {icon && (
        <View style={styles.icon}>
          <Icon
            icon={icon}
            color={isDestructive ? colours.danger : undefined}
          />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText
            variant={isStrong ? 'bodyStrong' : 'body'}
            tone={isDestructive ? 'danger' : 'default'}>
            {label}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {isStacked && accessory ? (
            <View style={styles.stackedAccessory}>{accessory}</View>
          ) : null}
        </View>
        {value ? (
          <AppText tone="secondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {inlineAccessory || trailing ? (
        <View style={styles.trailing}>
          {inlineAccessory}
          {trailing}
        </View>
      ) : null}
      {hasChevron && (
        <Icon icon={faChevronRight} size={12} color={colours.textSecondary} />
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <RowPressable
      aria-label={[label, value, subtitle].filter(Boolean).join(', ')}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </RowPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
  },
  leading: {paddingVertical: 11},
  icon: {width: 22, alignItems: 'center'},
  // `value` wraps below the label when the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 13,
  },
  labels: {flexShrink: 1},
  stackedAccessory: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: 4,
  },
  value: {flexShrink: 1},
  trailing: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
