import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {StyleSheet, View} from 'react-native';
import type {CounterAppearance} from '../../../lib/Domain/counter';
import type {WidgetDisplay} from '../../../lib/Domain/widgetDisplay';
import {GRADIENT_COLOURS, PALETTES, RADII} from '../../../styles';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {
  AppText,
  FittedValue,
  GradientSurface,
  Icon,
  ProgressRing,
} from '../../Controls';

export interface WidgetPreviewContent {
  appearance: Pick<CounterAppearance, 'name' | 'colour' | 'icon'>;
  display: Pick<
    WidgetDisplay,
    'headline' | 'caption' | 'progress' | 'canIncrement'
  >;
}

interface Props extends WidgetPreviewContent {
  isWide: boolean;
}

/** A longer value in a small widget takes the whole row, and + replaces the icon. */
const MAX_SHORT_VALUE_LENGTH = 5;

/** A picture of a home screen widget. Nothing in it responds to touch. */
export function WidgetPreview({appearance, display, isWide}: Props) {
  const {name, colour} = appearance;
  const {headline, caption, canIncrement} = display;
  const icon = COUNTER_ICONS[appearance.icon];
  const ringProgress = isWide ? display.progress : null;
  const headlineText = headline.map(({text, unit}) => text + unit).join(' ');
  const isPlusInHeader =
    canIncrement && !isWide && headlineText.length > MAX_SHORT_VALUE_LENGTH;
  const plus = (
    <View style={styles.plus}>
      <Icon icon={faPlus} color={PALETTES[colour].dark} />
    </View>
  );
  return (
    <GradientSurface
      accessible
      role="img"
      aria-label={`Widget preview: ${name}, ${headlineText} ${caption}`.trim()}
      colour={colour}
      style={[styles.widget, !isWide && styles.halfWidth]}>
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText
            variant="bodyStrong"
            tone="onGradient"
            numberOfLines={2}
            allowFontScaling={false}
            style={styles.flexible}>
            {name}
          </AppText>
          {isPlusInHeader && plus}
          {!isPlusInHeader && ringProgress === null && (
            <View style={styles.icon}>
              <Icon icon={icon} size={16} color={GRADIENT_COLOURS.text} />
            </View>
          )}
        </View>
        <View>
          <View style={styles.valueRow}>
            <View style={styles.flexible}>
              <FittedValue parts={headline} maxFontSize={42} />
            </View>
            {canIncrement && !isPlusInHeader && plus}
          </View>
          {caption !== '' && (
            <AppText
              variant="caption"
              tone="onGradient"
              numberOfLines={1}
              allowFontScaling={false}>
              {caption}
            </AppText>
          )}
        </View>
      </View>
      {ringProgress !== null && (
        <View style={styles.ring}>
          <ProgressRing progress={ringProgress} size={100}>
            <Icon icon={icon} size={34} color={GRADIENT_COLOURS.text} />
          </ProgressRing>
        </View>
      )}
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  widget: {
    flexDirection: 'row',
    gap: 12,
    height: 156,
    padding: 16,
    borderRadius: RADII.gradientCard,
  },
  halfWidth: {flex: 1},
  content: {flex: 1, justifyContent: 'space-between'},
  header: {flexDirection: 'row', gap: 6},
  icon: {paddingTop: 3},
  flexible: {flex: 1},
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  plus: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: GRADIENT_COLOURS.text,
  },
  ring: {justifyContent: 'center'},
});
