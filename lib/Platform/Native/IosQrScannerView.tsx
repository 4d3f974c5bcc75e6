import {StyleSheet} from 'react-native';
import {
  Camera,
  isScannedCode,
  useObjectOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type {QrScannerViewProps} from '../inputDevices';

const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

/** Decodes through AVFoundation's metadata output. */
export function IosQrScannerView({isActive, onScan}: QrScannerViewProps) {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) {
        onScan(text);
      }
    },
  });
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[objectOutput]}
    />
  );
}
