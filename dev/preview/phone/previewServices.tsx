import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence, signInWithCustomToken} from 'firebase/auth';
import {createCallFunction} from '../../../lib/Apis/callableApi';
import type {Services} from '../../../lib/Services/services';
import type {FakePlatform} from '../../../test/fakes/fakePlatform';
import {writeOnboardedState} from '../../../test/fakes/onboarding';
import {getEmulatorUrls} from '../../addresses';
import {
  createEmulatorClients,
  createEmulatorConfig,
} from '../../emulatorClients';
import type {PreviewPhoneOptions} from '../phoneOptions';
import {PreviewDateTimePicker} from './PreviewDateTimePicker';

/** Keeps what a phone remembers outside the app across page loads. */
function persistSystemState(
  {secretStorage, push, qrScanner, billing}: FakePlatform,
  storageKey: string,
): void {
  const getState = () => ({
    secret: secretStorage.secret,
    notificationPermission: push.permission,
    triggers: [...push.scheduled.values()],
    cameraStatus: qrScanner.cameraStatus,
    ownedReceipt: billing.ownedReceipt,
  });
  const savedJson = localStorage.getItem(storageKey);
  if (savedJson) {
    const saved: ReturnType<typeof getState> = JSON.parse(savedJson);
    secretStorage.secret = saved.secret;
    push.permission = saved.notificationPermission;
    saved.triggers.forEach(trigger => push.scheduleTrigger(trigger));
    qrScanner.cameraStatus = saved.cameraStatus;
    billing.ownedReceipt = saved.ownedReceipt;
  }
  addEventListener('pagehide', () =>
    localStorage.setItem(storageKey, JSON.stringify(getState())),
  );
}

/** The test fakes, with persistent storage and with views for the picker and the camera. */
export async function createPreviewServices(
  platform: FakePlatform,
  {phoneId, portOffset, device, preferences}: PreviewPhoneOptions,
): Promise<Services> {
  const {dateTimePicker, qrScanner} = platform;
  const urls = getEmulatorUrls(location.hostname, portOffset);
  const stateKey = `system-${phoneId}`;

  const services: Services = {
    ...platform.createServices(
      createEmulatorConfig(urls),
      createEmulatorClients(urls, browserLocalPersistence, phoneId),
    ),
    storage: createAsyncStorage(phoneId),
    DateTimePicker: props => (
      <>
        <dateTimePicker.PickerView {...props} />
        {props.isVisible && <PreviewDateTimePicker {...props} />}
      </>
    ),
    qrScanner: {
      getCameraStatus: () => qrScanner.getCameraStatus(),
      requestCameraPermission: () => qrScanner.requestCameraPermission(),
      ScannerView: props => (
        <div className="camera-view">
          <qrScanner.ScannerView {...props} />
        </div>
      ),
    },
  };

  if (device && !localStorage.getItem(stateKey)) {
    const {auth, functions} = services.firebase;
    const {recoveryCode} = device;
    const {customToken} = await createCallFunction(functions)('restoreDevice', {
      recoveryCode,
    });
    await signInWithCustomToken(auth, customToken);
    await writeOnboardedState(services, device, preferences);
  }
  persistSystemState(platform, stateKey);
  return services;
}
