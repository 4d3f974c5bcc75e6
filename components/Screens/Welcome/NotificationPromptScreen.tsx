import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBolt} from '@fortawesome/free-solid-svg-icons/faBolt';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faMedal} from '@fortawesome/free-solid-svg-icons/faMedal';
import {StyleSheet} from 'react-native';
import {requestNotificationPermission} from '../../../lib/Services/notificationPermissionService';
import {closeNotificationPrompt} from '../../../lib/Services/onboardingService';
import {GRADIENT_COLOURS} from '../../../styles';
import {AppText, Button, FeatureRow, HeroScreen, Icon} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {OnboardingHero} from './OnboardingHero';

export function NotificationPromptScreen() {
  const context = useAppContext();

  function allowNotifications() {
    requestNotificationPermission(context).finally(() =>
      closeNotificationPrompt(context),
    );
  }

  return (
    <HeroScreen
      hero={
        <OnboardingHero
          artwork={
            <Icon icon={faBell} size={80} color={GRADIENT_COLOURS.gold} />
          }
          title="Don't miss the moment"
          message="Get a nudge when the big day comes or a shared count moves."
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Allow notifications" onPress={allowNotifications} />
          <Button
            label="Not now"
            variant="text"
            onPress={() => closeNotificationPrompt(context)}
          />
        </>
      }>
      <FeatureRow
        icon={faHourglassHalf}
        title="Reminders"
        description="Before an event, or every day."
      />
      <FeatureRow
        icon={faMedal}
        title="Milestones"
        description="Day 100, an anniversary, a target."
      />
      <FeatureRow
        icon={faBolt}
        title="Updates"
        description="When others change a counter."
      />
      <AppText variant="caption" tone="secondary">
        You can turn each kind off in Settings.
      </AppText>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 14, paddingTop: 10},
});
