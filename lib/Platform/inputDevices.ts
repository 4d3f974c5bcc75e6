/** Interfaces of the native views that screens render. */
import type {ComponentType} from 'react';
import type {PermissionStatus} from './system';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `2027-06-12` in date mode and `15:00` in time mode; never an instant. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Receives the format of `value`. */
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface QrScannerViewProps {
  isActive: boolean;
  /** Fires repeatedly while a code stays in view. */
  onScan(text: string): void;
}

export type CameraStatus = PermissionStatus | 'unavailable';

export interface QrScanner {
  getCameraStatus(): Promise<CameraStatus>;
  requestCameraPermission(): Promise<CameraStatus>;
  /** Camera preview that fills its parent. */
  ScannerView: ComponentType<QrScannerViewProps>;
}
