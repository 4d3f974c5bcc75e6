import type {AppContext} from '../../lib/Services/appContext';
import {createAppContext, startApp} from '../../lib/Services/appService';
import type {Services} from '../../lib/Services/services';
import {TestPhone, type PhoneOptions} from './testPhone';
import {waitUntil} from './waitUntil';

/** Runs the app's stores and services without rendering. */
export class HeadlessPhone extends TestPhone {
  /** Context of the latest launch. */
  context!: AppContext;

  protected runApp(services: Services) {
    this.context = createAppContext(services);
    return startApp(this.context);
  }

  async waitForSignIn(): Promise<void> {
    await waitUntil(
      () => this.context.stores.session.getState().status === 'signed_in',
    );
  }
}

/** With a `device` and a connection, resolves once the phone has signed in as that device. */
export async function startHeadlessPhone(
  options: PhoneOptions = {},
): Promise<HeadlessPhone> {
  const phone = new HeadlessPhone(options);
  await phone.installApp();
  if (options.device && !options.isOffline) {
    await phone.waitForSignIn();
  }
  return phone;
}
