import {useEffect} from 'react';
import type {
  CameraStatus,
  DateTimePickerProps,
  QrScanner,
  QrScannerViewProps,
} from '../../lib/Platform/inputDevices';
import {Emitter} from './emitter';

export class FakeDateTimePicker {
  /** Props of the visible picker, or null while none is open. */
  openProps: DateTimePickerProps | null = null;

  readonly PickerView = createPickerView(this);

  /** Confirms the open picker with `2027-06-12` or `15:00`. */
  confirmValue(value: string): void {
    const {minimumDate, maximumDate, mode, onConfirm} = this.getOpenProps();
    if (
      mode === 'date' &&
      (value < (minimumDate ?? value) || value > (maximumDate ?? value))
    ) {
      throw new Error(
        `The picker offers ${minimumDate} to ${maximumDate}, received ${value}`,
      );
    }
    onConfirm(value);
  }

  private getOpenProps(): DateTimePickerProps {
    if (!this.openProps) {
      throw new Error('No date or time picker is open');
    }
    return this.openProps;
  }
}

function createPickerView(picker: FakeDateTimePicker) {
  return function PickerView(props: DateTimePickerProps) {
    useEffect(() => {
      if (!props.isVisible) {
        return;
      }
      picker.openProps = props;
      return () => {
        picker.openProps = null;
      };
    }, [props]);
    return null;
  };
}

export class FakeQrScanner implements QrScanner {
  cameraStatus: CameraStatus = 'undetermined';
  /** What the user chooses in the system's permission prompt. */
  permissionAnswer: CameraStatus = 'granted';
  getPermissionAnswer = async () => this.permissionAnswer;
  private readonly scans = new Emitter<string>();

  get isScanning(): boolean {
    return this.scans.hasListeners;
  }

  async getCameraStatus() {
    return this.cameraStatus;
  }

  async requestCameraPermission() {
    if (this.cameraStatus === 'undetermined') {
      this.cameraStatus = await this.getPermissionAnswer();
    }
    return this.cameraStatus;
  }

  readonly ScannerView = createScannerView(this.scans);

  /** Holds a QR code in front of the active scanner. */
  fireScan(text: string): void {
    if (!this.isScanning) {
      throw new Error('No scanner view is active');
    }
    this.scans.emit(text);
  }
}

function createScannerView(scans: Emitter<string>) {
  return function ScannerView({isActive, onScan}: QrScannerViewProps) {
    useEffect(
      () => (isActive ? scans.subscribe(onScan) : undefined),
      [isActive, onScan],
    );
    return null;
  };
}
