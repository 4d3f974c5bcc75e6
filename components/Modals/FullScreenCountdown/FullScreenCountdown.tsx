import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getCountdownStatus} from '../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../lib/Domain/counter';
import {formatOccurrence} from '../../../lib/Helpers/dateTimeHelper';
import {MAX_DISPLAY_FONT_SCALE, SCREEN_MARGIN} from '../../../styles';
import {
  AppText,
  GradientSurface,
  IconButton,
  ScreenFrame,
} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useNow} from '../../Hooks/useNow';
import {CountdownDial} from '../../Screens/Counter/Countdown/CountdownDial';
import {EventConfetti} from '../../Screens/Counter/Countdown/EventConfetti';
import {ReachedEvent} from '../../Screens/Counter/Countdown/ReachedEvent';

interface Props {
  counter: CountdownInfo;
  onClose(): void;
}

export function FullScreenCountdown({counter, onClose}: Props) {
  const locale = useLocale();
  const nowMs = useNow();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const status = getCountdownStatus(counter, nowMs);
  const ringSize = Math.round(Math.min(width * 0.84, height * 0.42));
  return (
    <ScreenFrame heroColour={counter.colour}>
      <GradientSurface
        colour={counter.colour}
        background={counter.background}
        isVertical
        style={styles.surface}>
        <View style={styles.bar}>
          <IconButton
            icon={faXmark}
            label="Close full screen"
            variant="onGradient"
            onPress={onClose}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + height * 0.06},
          ]}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={counter.name.length > 30 ? 'headline' : 'title'}
              tone="onGradient"
              maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              isCentered>
              {counter.name}
            </AppText>
            {status.phase === 'upcoming' && (
              <AppText tone="onGradient" isCentered>
                {formatOccurrence(counter, status.occurrence, nowMs, locale)}
              </AppText>
            )}
          </View>
          {status.phase === 'upcoming' ? (
            <CountdownDial
              counter={counter}
              occurrence={status.occurrence}
              ringSize={ringSize}
            />
          ) : (
            <ReachedEvent
              counter={counter}
              status={status}
              nowMs={nowMs}
              ringSize={Math.round(ringSize * 0.7)}
            />
          )}
        </ScrollView>
        <EventConfetti counterId={counter.id} status={status} nowMs={nowMs} />
      </GradientSurface>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  surface: {flex: 1},
  bar: {
    alignItems: 'flex-start',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 24,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: {gap: 4},
});
