import {Platform} from 'react-native';
import {
  getDefaultCameraDevice,
  VisionCamera,
  type PermissionStatus as CameraPermission,
} from 'react-native-vision-camera';
import type {CameraStatus, QrScanner} from '../inputDevices';
import {AndroidQrScannerView} from './AndroidQrScannerView';
import {IosQrScannerView} from './IosQrScannerView';

const CAMERA_STATUSES: Record<CameraPermission, CameraStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

async function getCameraStatus(): Promise<CameraStatus> {
  const device = await getDefaultCameraDevice('back');
  return device
    ? CAMERA_STATUSES[VisionCamera.cameraPermissionStatus]
    : 'unavailable';
}

export const qrScanner: QrScanner = {
  getCameraStatus,
  async requestCameraPermission() {
    await VisionCamera.requestCameraPermission();
    return getCameraStatus();
  },
  ScannerView: Platform.OS === 'ios' ? IosQrScannerView : AndroidQrScannerView,
};
