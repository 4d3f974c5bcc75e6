import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import {faRotate} from '@fortawesome/free-solid-svg-icons/faRotate';
import {useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../../types/navigation';
import {
  Button,
  Card,
  FeatureRow,
  ModalScreen,
  Sheet,
  TextField,
} from '../../Controls';
import {RecoveryCodeScanner} from './RecoveryCodeScanner';
import {SwitchWarning} from './SwitchWarning';
import {useRestoreForm} from './useRestoreForm';

// Android keyboards learn no words from a password field.
const CODE_KEYBOARD =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

type Props = ScreenProps<'RestoreIdentity'>;

export function RestoreIdentityModal({navigation}: Props) {
  const [isScanning, setIsScanning] = useState(false);
  const form = useRestoreForm(() => {
    // From first launch, the navigator replaces this screen by itself.
    if (
      navigation.isFocused() &&
      navigation.getState().routes[0]?.name === 'Tabs'
    ) {
      navigation.popTo('Tabs', {screen: 'Counters'});
    }
  });

  function submitScannedCode(code: string) {
    setIsScanning(false);
    form.submitText(code);
  }

  return (
    <ModalScreen
      title="Welcome back"
      leftAction={{label: 'Cancel', onPress: navigation.goBack}}
      footer={
        <Button
          label="Bring back my counters"
          isBusy={form.isRestoring}
          onPress={() => form.submitText(form.text)}
        />
      }>
      <TextField
        label="Recovery code"
        placeholder="26 letters and digits"
        value={form.text}
        error={form.error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType={CODE_KEYBOARD}
        returnKeyType="go"
        onChangeText={form.changeText}
        onSubmitEditing={() => form.submitText(form.text)}
      />
      <View style={styles.sources}>
        <Button
          label="Scan"
          icon={faCamera}
          variant="tinted"
          isDisabled={form.isRestoring}
          style={styles.source}
          onPress={() => setIsScanning(true)}
        />
        <Button
          label="Paste"
          icon={faPaste}
          variant="tinted"
          isDisabled={form.isRestoring}
          style={styles.source}
          onPress={form.pasteText}
        />
      </View>
      <SwitchWarning />
      <Card isPadded style={styles.help}>
        <FeatureRow
          icon={faMobileScreen}
          title="Where is my code?"
          description="On your other phone, open Settings and tap “Use on another phone”."
        />
        <FeatureRow
          icon={faRotate}
          title="Everything comes along"
          description="Counters, groups, reminders and Pro. Your other phone keeps working."
        />
      </Card>
      <Sheet
        isVisible={isScanning}
        title="Scan your code"
        onClose={() => setIsScanning(false)}>
        <RecoveryCodeScanner onScan={submitScannedCode} />
      </Sheet>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  sources: {flexDirection: 'row', gap: 10},
  source: {flex: 1},
  help: {gap: 14},
});
