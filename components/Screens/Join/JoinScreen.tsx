import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faPaste} from '@fortawesome/free-solid-svg-icons/faPaste';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {openInvite, pasteInvite} from '../../../lib/Services/linkService';
import {showToast} from '../../../lib/Services/overlayService';
import {ConnectionBanner} from '../../App/ConnectionBanner';
import {Button, TabScreen, TextField} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {CameraScanner} from './CameraScanner';

export function JoinScreen() {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function handleScan(scannedText: string) {
    const isInvite = openInvite(context, scannedText);
    context.services.haptics.playHaptic(isInvite ? 'success' : 'warning');
    if (!isInvite) {
      showToast(context, {
        message: "That's not a Countalong invite",
        tone: 'warning',
      });
    }
  }

  function updateText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitText() {
    if (openInvite(context, text)) {
      setText('');
    } else {
      setError(
        "That's not a Countalong invite. Check that you have the whole link.",
      );
    }
  }

  return (
    <TabScreen title="Join" banner={<ConnectionBanner />}>
      <CameraScanner
        isActive={isFocused}
        purpose="scan an invite"
        onScan={handleScan}
      />
      <TextField
        label="Or use an invite link"
        placeholder="Paste it here"
        icon={faLink}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={text}
        error={error}
        onChangeText={updateText}
        onSubmitEditing={submitText}
      />
      {text ? (
        <Button label="Open invite" onPress={submitText} />
      ) : (
        <Button
          label="Paste from clipboard"
          variant="tinted"
          icon={faPaste}
          onPress={() => pasteInvite(context)}
        />
      )}
    </TabScreen>
  );
}
