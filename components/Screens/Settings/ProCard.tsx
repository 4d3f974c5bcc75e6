import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {FREE_COUNTER_LIMIT} from '../../../lib/Domain/limits';
import {showProPrompt} from '../../../lib/Services/overlayService';
import {GRADIENT_COLOURS, RADII, TALL_ROW_HEIGHT} from '../../../styles';
import {AppText, GradientSurface, Icon, ScalePressable} from '../../Controls';
import {useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

function describePlan(isPro: boolean, counterCount: number): string {
  if (isPro) {
    return 'Unlocked. Thank you!';
  }
  // A device that has lost Pro keeps its counters.
  return counterCount > FREE_COUNTER_LIMIT
    ? `All ${FREE_COUNTER_LIMIT} free counters used`
    : `${counterCount} of ${FREE_COUNTER_LIMIT} free counters used`;
}

export function ProCard() {
  const context = useAppContext();
  const isPro = useIsPro();
  const counterCount = useStore(
    context.stores.account,
    ({device}) => device?.ownedCounterCount ?? 0,
  );
  const plan = describePlan(isPro, counterCount);
  return (
    <ScalePressable
      aria-label={`Countalong Pro, ${plan}`}
      pressedScale={0.98}
      onPress={() => showProPrompt(context, null)}>
      <GradientSurface colour="navy" style={styles.card}>
        <Icon
          icon={faCrown}
          size={26}
          color={isPro ? GRADIENT_COLOURS.gold : GRADIENT_COLOURS.text}
        />
        <View style={styles.texts}>
          <AppText variant="subheading" tone="onGradient">
            Countalong Pro
          </AppText>
          <AppText variant="caption" tone="onGradient">
            {plan}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={14} color={GRADIENT_COLOURS.text} />
      </GradientSurface>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TALL_ROW_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 15,
    borderRadius: RADII.gradientCard,
  },
  texts: {flex: 1},
});
