import {updateCurrentUser} from 'firebase/auth';
import {createEmulatorConfig} from '../../dev/emulatorClients';
import {emulatorUrls} from '../../dev/environment';
import type {Services} from '../../lib/Services/services';
import {FakePlatform, type PlatformOptions} from '../fakes/fakePlatform';
import {writeOnboardedState} from '../fakes/onboarding';
import {startAuthProxy, type AuthBehaviour, type AuthProxy} from './authProxy';
import {addTestCleanup} from './cleanup';
import {createTestClient, type TestDevice} from './testDevice';

export interface PhoneOptions extends PlatformOptions {
  device?: TestDevice;
  authBehaviour?: AuthBehaviour;
  /** Adjusts the fakes before the first launch. */
  setUp?(platform: FakePlatform): void;
}

export interface RestartOptions {
  losesAuthSession?: boolean;
  /** A reinstall on iOS: only the keychain survives. */
  losesStorage?: boolean;
  /** The link that causes this launch. */
  initialUrl?: string;
}

/** Blocks `method` for good once `signal` aborts, as the end of a process does. */
function bindToProcess<Args extends unknown[], Result>(
  method: (...args: Args) => Promise<Result>,
  signal: AbortSignal,
) {
  const blockIfAborted = () =>
    signal.aborted ? new Promise<never>(() => {}) : undefined;
  return (...args: Args) =>
    blockIfAborted() ?? method(...args).finally(blockIfAborted);
}

/** A phone of fakes on which the app runs against the emulators. Subclasses say how it runs. */
export abstract class TestPhone extends FakePlatform {
  /** Services of the latest launch. */
  services!: Services;
  private authProxy!: AuthProxy;
  private launchController = new AbortController();
  private stopRunningApp: (() => void) | null = null;

  constructor(private readonly options: PhoneOptions) {
    super(options);
  }

  /** Starts the app with `services`, and returns the function that stops it. */
  protected abstract runApp(services: Services): () => void;

  /** The signed-in user's ID. */
  get deviceId(): string {
    const user = this.services.firebase.auth.currentUser;
    if (!user) {
      throw new Error('The phone is not signed in');
    }
    return user.uid;
  }

  setAuthBehaviour(behaviour: AuthBehaviour): void {
    this.authProxy.setBehaviour(behaviour);
  }

  goOffline(): void {
    this.connectivity.setConnected(false);
  }

  goOnline(): void {
    this.connectivity.setConnected(true);
  }

  /** Kills the app: its pending calls never settle, and it writes nothing further. */
  stopApp(): void {
    this.launchController.abort();
    this.stopRunningApp?.();
    this.stopRunningApp = null;
  }

  /** Launches the app again with the same storage, keychain and Auth session. */
  async restart({
    losesAuthSession,
    losesStorage,
    initialUrl,
  }: RestartOptions = {}): Promise<void> {
    const user = this.services.firebase.auth.currentUser;
    this.stopApp();
    this.links.initialUrl = initialUrl ?? null;
    if (losesStorage) {
      this.storage.items.clear();
    }
    const client = this.createClient();
    if (user && !losesAuthSession && !losesStorage) {
      await updateCurrentUser(client.auth, user);
    }
    this.launchApp(client);
  }

  async installApp(): Promise<void> {
    const {device, preferences, authBehaviour, setUp} = this.options;
    this.authProxy = await startAuthProxy(this.connectivity);
    this.setAuthBehaviour(authBehaviour ?? 'normal');
    const client = this.createClient();
    if (device) {
      await updateCurrentUser(client.auth, device.auth.currentUser);
      await writeOnboardedState(this, device, preferences);
    }
    setUp?.(this);
    this.launchApp(client);
  }

  private createClient() {
    return createTestClient({
      ...emulatorUrls,
      authOrigin: this.authProxy.origin,
    });
  }

  private launchApp(firebase: Services['firebase']): void {
    this.launchController = new AbortController();
    const {signal} = this.launchController;
    const services = this.createServices(
      createEmulatorConfig(emulatorUrls),
      firebase,
    );
    this.services = {
      ...services,
      callFunction: bindToProcess(
        services.callFunction,
        signal,
      ) as Services['callFunction'],
      storage: {
        getAllKeys: () => this.storage.getAllKeys(),
        getMany: keys => this.storage.getMany(keys),
        setItem: bindToProcess(
          (key, value) => this.storage.setItem(key, value),
          signal,
        ),
        removeMany: bindToProcess(
          keys => this.storage.removeMany(keys),
          signal,
        ),
      },
    };
    addTestCleanup(() => this.stopApp());
    this.stopRunningApp = this.runApp(this.services);
  }
}
