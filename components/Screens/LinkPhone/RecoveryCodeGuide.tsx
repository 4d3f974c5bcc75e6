import {faLifeRing} from '@fortawesome/free-solid-svg-icons/faLifeRing';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faUserLock} from '@fortawesome/free-solid-svg-icons/faUserLock';
import {StyleSheet} from 'react-native';
import {Card, FeatureRow} from '../../Controls';

export function RecoveryCodeGuide() {
  return (
    <Card isPadded style={styles.card}>
      <FeatureRow
        icon={faMobileScreen}
        title="Add a phone"
        description="On that phone, tap “I already use Countalong” and scan this code. Both stay in sync."
      />
      <FeatureRow
        icon={faLifeRing}
        title="Keep a copy"
        description="It brings back your counters, reminders and Pro. We can't recover it for you."
      />
      <FeatureRow
        icon={faUserLock}
        title="Keep it to yourself"
        description="Anyone who has it can act as you. To share a counter, send an invite."
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
});
