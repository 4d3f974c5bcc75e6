import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faQrcode} from '@fortawesome/free-solid-svg-icons/faQrcode';
import {faVideoSlash} from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {SECOND_MS} from '../../../lib/Domain/durations';
import type {CameraStatus} from '../../../lib/Platform/inputDevices';
import {DARK_COLOURS, RADII} from '../../../styles';
import {Button, Card, EmptyState} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {Viewfinder} from './Viewfinder';

/** A code must leave the view for this long before it is reported again. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;

interface Props {
  isActive: boolean;
  /** Completes the permission prompt, such as "scan an invite". */
  purpose: string;
  /** Called once each time a code comes into view. */
  onScan(text: string): void;
}

export function CameraScanner({isActive, purpose, onScan}: Props) {
  const {services, stores} = useAppContext();
  const {qrScanner, links, clock} = services;
  const isForeground = useStore(stores.system, state => state.isForeground);
  const [status, setStatus] = useState<CameraStatus | null>(null);
  const lastScan = useRef({text: '', atMs: 0});

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      qrScanner.getCameraStatus().then(setStatus);
    }
  }, [qrScanner, isForeground]);

  function handleScan(text: string) {
    const previous = lastScan.current;
    lastScan.current = {text, atMs: clock.getNowMs()};
    if (
      text !== previous.text ||
      lastScan.current.atMs - previous.atMs > RESCAN_DELAY_MS
    ) {
      onScan(text);
    }
  }

  if (status === 'granted') {
    return (
      <View
        accessible
        role="img"
        aria-label={`Camera. Point it at a QR code to ${purpose}.`}
        style={styles.preview}>
        <qrScanner.ScannerView
          isActive={isActive && isForeground}
          onScan={handleScan}
        />
        <Viewfinder />
      </View>
    );
  }
  return (
    <Card isPadded style={styles.placeholder}>
      {status === 'undetermined' && (
        <EmptyState
          icon={faQrcode}
          title="Scan a QR code"
          message={`Use the camera to ${purpose}. No picture is saved or sent.`}>
          <Button
            label="Allow camera"
            icon={faCamera}
            onPress={() => qrScanner.requestCameraPermission().then(setStatus)}
          />
        </EmptyState>
      )}
      {status === 'denied' && (
        <EmptyState
          icon={faVideoSlash}
          title="The camera is off"
          message={`Allow it in your phone's settings to ${purpose}, or paste instead.`}>
          <Button
            label="Open settings"
            onPress={() => links.openAppSettings()}
          />
        </EmptyState>
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon={faVideoSlash}
          title="No camera found"
          message="This phone can't scan, but you can paste instead."
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.gradientCard,
    backgroundColor: DARK_COLOURS.surface,
  },
  placeholder: {
    minHeight: 300,
    justifyContent: 'center',
    borderRadius: RADII.gradientCard,
  },
});
