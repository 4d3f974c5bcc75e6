import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {pasteInvite} from '../../../lib/Services/linkService';
import {AppText, Button, EmptyState} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {EmptyHomeArtwork} from './EmptyHomeArtwork';

export function EmptyHome() {
  const context = useAppContext();
  const navigation = useNavigation();
  return (
    <EmptyState
      artwork={<EmptyHomeArtwork />}
      title="No counters yet"
      message="Count down to a big day, keep a tally or start a streak."
      style={styles.empty}>
      <Button
        label="Create"
        icon={faPlus}
        onPress={() => navigation.navigate('CounterForm')}
      />
      <AppText
        variant="callout"
        tone="secondary"
        isCentered
        style={styles.inviteLabel}>
        Or join with an invite
      </AppText>
      <View style={styles.inviteButtons}>
        <Button
          label="Paste"
          aria-label="Paste an invite"
          icon={faPaste}
          variant="tinted"
          isCompact
          onPress={() => pasteInvite(context)}
          style={styles.inviteButton}
        />
        <Button
          label="Scan"
          aria-label="Scan an invite"
          icon={faQrcode}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Tabs', {screen: 'Join'})}
          style={styles.inviteButton}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  inviteLabel: {marginTop: 14, marginBottom: 2},
  inviteButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  inviteButton: {flexGrow: 1},
});
