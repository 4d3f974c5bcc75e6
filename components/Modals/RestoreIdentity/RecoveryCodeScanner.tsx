import {useState} from 'react';
import {parseRecoveryCode} from '../../../lib/Domain/recoveryCode';
import {Notice} from '../../Controls';
import {CameraScanner} from '../../Screens/Join/CameraScanner';

interface Props {
  onScan(code: string): void;
}

export function RecoveryCodeScanner({onScan}: Props) {
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string) {
    const code = parseRecoveryCode(text);
    setHasSeenOtherCode(!code);
    if (code) {
      onScan(code);
    }
  }

  return (
    <>
      <CameraScanner
        isActive
        purpose="scan your recovery code"
        onScan={handleScan}
      />
      {hasSeenOtherCode && (
        <Notice
          tone="warning"
          message="That isn't a recovery code. Scan the one under “Use on another phone”."
        />
      )}
    </>
  );
}
