import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {StyleSheet, View} from 'react-native';
import {formatRecoveryCode} from '../../../lib/Domain/recoveryCode';
import {copyText} from '../../../lib/Services/clipboardService';
import {dismissRecoveryCard} from '../../../lib/Services/recoveryService';
import {MONOSPACE_FONT_FAMILY, RADII} from '../../../styles';
import {AppText, Button, Card, QrCode} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  code: string;
}

export function RecoveryCodeView({code}: Props) {
  const context = useAppContext();
  const formattedCode = formatRecoveryCode(code);

  function copyCode() {
    copyText(context, formattedCode, 'Code');
    dismissRecoveryCard(context);
  }

  return (
    <Card isPadded>
      <AppText role="heading" variant="overline" tone="secondary" isCentered>
        Your recovery code
      </AppText>
      <View
        accessible
        role="img"
        aria-label="Recovery code as a QR code"
        style={styles.qrCode}>
        <QrCode value={formattedCode} size={176} quietZone={3} />
      </View>
      <AppText variant="heading" isCentered selectable style={styles.code}>
        {formattedCode.replace(/^(.{14})-/, '$1\n')}
      </AppText>
      <Button
        label="Copy code"
        variant="tinted"
        icon={faCopy}
        onPress={copyCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  qrCode: {alignSelf: 'center', overflow: 'hidden', borderRadius: RADII.field},
  code: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    letterSpacing: 0.5,
  },
});
