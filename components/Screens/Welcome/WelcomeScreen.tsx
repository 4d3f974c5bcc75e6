import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {startWithName} from '../../../lib/Services/onboardingService';
import {
  AppLogo,
  Button,
  HeroScreen,
  LoadingState,
  useIsStackedLayout,
} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {DisplayNameField} from './DisplayNameField';
import {OnboardingHero} from './OnboardingHero';
import {PolicyLinks} from './PolicyLinks';
import {useDisplayNameForm} from './useDisplayNameForm';
import {useIsKeyboardOpen} from './useIsKeyboardOpen';
import {WelcomeIntroduction} from './WelcomeIntroduction';

export function WelcomeScreen() {
  const context = useAppContext();
  const navigation = useNavigation();
  // An identity in the keychain skips this screen, so the form waits for that lookup.
  const isLookingUp = useStore(
    context.stores.session,
    state => state.status === 'connecting',
  );
  // The keyboard leaves room for the field and its button only.
  const isTyping = useIsKeyboardOpen();
  // With large text, the full hero would push the field out of view.
  const isLargeText = useIsStackedLayout();
  const form = useDisplayNameForm('', name => startWithName(context, name));
  const hero = (
    <OnboardingHero
      isTitleOnly={isTyping || isLargeText}
      artwork={<AppLogo />}
      title="Countalong"
      message="Count up, count down and keep streaks with the people you care about."
    />
  );

  if (isLookingUp) {
    return (
      <HeroScreen hero={hero}>
        <LoadingState label="Getting ready…" />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      hero={hero}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Start counting" onPress={form.submitName} />
          {!isTyping && (
            <Button
              label="I already use Countalong"
              variant="text"
              onPress={() => navigation.navigate('RestoreIdentity')}
            />
          )}
        </>
      }>
      {!isTyping && <WelcomeIntroduction />}
      <DisplayNameField form={form} />
      <PolicyLinks />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 14, paddingTop: 10},
});
