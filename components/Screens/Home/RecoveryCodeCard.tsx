import {faLifeRing} from '@fortawesome/free-solid-svg-icons/faLifeRing';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {dismissRecoveryCard} from '../../../lib/Services/recoveryService';
import {Button, Card, FeatureRow} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

/** Suggests saving the recovery code. It ends the list, so it shows once there is a counter to lose. */
export function RecoveryCodeCard() {
  const context = useAppContext();
  const navigation = useNavigation();
  const isDismissed = useStore(
    context.stores.preferences,
    state => state.isRecoveryCardDismissed,
  );

  if (isDismissed) {
    return null;
  }
  return (
    <Card isPadded>
      <FeatureRow
        icon={faLifeRing}
        title="Save your recovery code"
        description="With no account, it's the way back to your counters if you lose this phone."
      />
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          aria-label="Dismiss recovery code suggestion"
          variant="text"
          isCompact
          onPress={() => dismissRecoveryCard(context)}
        />
        <Button
          label="Show my code"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('LinkPhone')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
});
