import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  summarizeCounter,
  type SummarySettings,
} from '../../lib/Helpers/counterSummaryHelper';
import type {LocaleSettings} from '../../lib/Platform/system';
import {GRADIENT_COLOURS, NARROW_WINDOW_WIDTH, RADII} from '../../styles';
import {AppText} from './AppText';
import {AvatarStack, type AvatarMember} from './AvatarStack';
import {COUNTER_ICONS} from '../../styles/counterIcons';
import {FittedValue} from './FittedValue';
import {GradientSurface} from './GradientSurface';
import {Icon} from './Icon';
import {ProgressRing} from './ProgressRing';
import {ScalePressable} from './ScalePressable';

interface Props {
  settings: SummarySettings;
  /** Used by up/down counters only. */
  value?: number;
  nowMs: number;
  locale: LocaleSettings;
  overline?: string;
  members?: AvatarMember[];
  /** Total, when `members` lists only some of them. */
  memberCount?: number;
  /** Shows the name and the value only. */
  isCompact?: boolean;
  onPress?(): void;
}

export function CounterCard({
  settings,
  value = 0,
  nowMs,
  locale,
  overline,
  members = [],
  memberCount,
  isCompact,
  onPress,
}: Props) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const {parts, description, caption, progress} = summarizeCounter(
    settings,
    value,
    nowMs,
    locale,
  );
  const isDense = isCompact || isNarrow;
  const ringSize = isDense ? 60 : 84;
  const label = [overline, settings.name, description, caption]
    .filter(Boolean)
    .join(', ');
  const footer = !isCompact && (
    <View style={styles.footer}>
      {members.length > 0 && (
        <AvatarStack members={members} memberCount={memberCount} />
      )}
      <AppText variant="caption" tone="onGradient" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
  const card = (
    <GradientSurface
      colour={settings.colour}
      background={settings.background}
      style={[styles.card, isDense && styles.dense]}>
      <View style={styles.row}>
        <View style={styles.texts}>
          {overline ? (
            <AppText variant="overline" tone="onGradient">
              {overline}
            </AppText>
          ) : null}
          <AppText
            variant={isDense ? 'subheading' : 'heading'}
            tone="onGradient"
            numberOfLines={2}>
            {settings.name}
          </AppText>
          <FittedValue parts={parts} maxFontSize={isDense ? 34 : 42} />
          {!isNarrow && footer}
        </View>
        <ProgressRing
          progress={progress ?? 0}
          size={ringSize}
          color={progress === null ? 'none' : undefined}>
          <Icon
            icon={COUNTER_ICONS[settings.icon]}
            size={ringSize * 0.37}
            color={GRADIENT_COLOURS.text}
          />
        </ProgressRing>
      </View>
      {isNarrow && footer}
    </GradientSurface>
  );
  return onPress ? (
    <ScalePressable
      aria-label={label}
      pressedScale={0.98}
      onPress={() => onPress()}>
      {card}
    </ScalePressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20, borderRadius: RADII.gradientCard},
  dense: {paddingHorizontal: 18, paddingVertical: 14},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1, gap: 2},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
    marginTop: 2,
  },
  caption: {flexShrink: 1},
});
