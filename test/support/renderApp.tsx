import {render, type RenderResult} from '@testing-library/react-native';
import {App} from '../../App';
import type {Services} from '../../lib/Services/services';
import {TestPhone, type PhoneOptions} from './testPhone';

export class RenderedPhone extends TestPhone {
  /** Queries of this phone's latest launch. RNTL's own `screen` follows the last phone rendered. */
  screen!: RenderResult;

  protected runApp(services: Services) {
    this.screen = render(<App services={services} />);
    return this.screen.unmount;
  }
}

/** Renders the whole app against the emulators. Screens appear asynchronously, so start with a `findBy` query. */
export async function renderApp(
  options: PhoneOptions = {},
): Promise<RenderedPhone> {
  const phone = new RenderedPhone(options);
  await phone.installApp();
  return phone;
}
