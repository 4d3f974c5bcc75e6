import type {ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityProps,
} from 'react-native';
import type {CounterAppearance} from '../../lib/Domain/counter';
import type {RowFigure} from '../../lib/Helpers/rowFigureHelper';
import {
  CARD_PADDING,
  MAX_DISPLAY_FONT_SCALE,
  NARROW_WINDOW_WIDTH,
  TALL_ROW_HEIGHT,
  useAccentColours,
} from '../../styles';
import {AppText} from './AppText';
import {COUNTER_ICONS} from '../../styles/counterIcons';
import {IconTile} from './IconTile';
import {RowPressable} from './RowPressable';
import {useIsStackedLayout} from './useIsStackedLayout';

export interface CounterRowHandlers extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  onPress(): void;
  onLongPress?(): void;
}

interface Props extends CounterRowHandlers {
  counter: Pick<CounterAppearance, 'name' | 'colour' | 'icon'>;
  subtitle: string;
  figure?: RowFigure;
  /** Drawn in place of `figure`, outside the row's own touch area. */
  controls?: ReactNode;
  /** Places `controls` below the name, for values too long to fit beside it. */
  isStacked?: boolean;
}

export function CounterRow({
  counter,
  subtitle,
  figure,
  controls,
  isStacked,
  ...pressableProps
}: Props) {
  const {accent} = useAccentColours(counter.colour);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isFigureBelow = useIsStackedLayout();
  const label = [counter.name, figure?.description, subtitle]
    .filter(Boolean)
    .join(', ');
  const figureView = figure && !controls && (
    <View style={isFigureBelow ? styles.figureBelow : styles.figure}>
      <AppText
        variant={figure.isMuted ? 'label' : 'value'}
        tone="secondary"
        color={figure.isMuted ? undefined : accent}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {figure.text}
      </AppText>
      {figure.caption ? (
        <AppText
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {figure.caption}
        </AppText>
      ) : null}
    </View>
  );
  return (
    <View style={!isStacked && styles.inline}>
      <RowPressable
        aria-label={label}
        {...pressableProps}
        style={[
          styles.row,
          isNarrow && styles.narrow,
          !isStacked && styles.filling,
          controls && !isStacked ? styles.besideControls : null,
        ]}>
        <IconTile
          icon={COUNTER_ICONS[counter.icon]}
          colour={counter.colour}
          size={isNarrow ? 34 : 42}
        />
        <View style={styles.filling}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {counter.name}
          </AppText>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          {isFigureBelow && figureView}
        </View>
        {!isFigureBelow && figureView}
      </RowPressable>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row'},
  filling: {flex: 1},
  row: {
    minHeight: TALL_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  narrow: {gap: 9},
  besideControls: {paddingRight: 0},
  figureBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  figure: {alignItems: 'flex-end'},
});
