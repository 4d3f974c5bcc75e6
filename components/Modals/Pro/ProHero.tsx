import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  FREE_COUNTER_LIMIT,
  FREE_HISTORY_DAYS,
  FREE_MEMBER_LIMIT,
} from '../../../lib/Domain/limits';
import type {ProReason} from '../../../lib/Stores/overlayStore';
import {GRADIENT_COLOURS, SHORT_WINDOW_HEIGHT} from '../../../styles';
import {AppText, Confetti, Icon, IconButton} from '../../Controls';

interface Props {
  reason: ProReason | null;
  isPro: boolean;
  isCelebrating: boolean;
  onClose(): void;
}

const REASON_TEXTS: Record<ProReason, string> = {
  counters: `You've used all ${FREE_COUNTER_LIMIT} free counters.`,
  members: `Free counters have room for ${FREE_MEMBER_LIMIT} people.`,
  history: `Free shows the last ${FREE_HISTORY_DAYS} days of activity.`,
  api: 'API keys come with Pro.',
  widgets: 'Widgets and shortcuts come with Pro.',
};

function getLines(reason: ProReason | null, isPro: boolean): string[] {
  return isPro
    ? ['Pro is yours, for good.', 'Thank you for supporting Countalong.']
    : [
        reason ? REASON_TEXTS[reason] : 'No limits and no subscription.',
        'Pay once and keep counting for good.',
      ];
}

export function ProHero({reason, isPro, isCelebrating, onClose}: Props) {
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, !isShort && styles.tall]}>
      <Icon
        icon={faCrown}
        size={isShort ? 40 : 56}
        color={GRADIENT_COLOURS.gold}
      />
      <AppText
        role="heading"
        variant="title"
        tone="onGradient"
        isCentered
        style={[styles.title, !isShort && styles.tallTitle]}>
        Countalong Pro
      </AppText>
      {getLines(reason, isPro).map(line => (
        <AppText key={line} tone="onGradient" isCentered>
          {line}
        </AppText>
      ))}
      {isCelebrating && <Confetti />}
      <View style={styles.close}>
        <IconButton
          icon={faXmark}
          label="Close"
          variant="onGradient"
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', paddingTop: 6, paddingBottom: 8},
  tall: {paddingTop: 36, paddingBottom: 14},
  title: {marginTop: 8, marginBottom: 4},
  tallTitle: {marginTop: 18, marginBottom: 6},
  close: {position: 'absolute', top: 0, left: 0},
});
