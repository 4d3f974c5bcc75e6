import type {Links} from '../../lib/Platform/system';
import {Emitter} from './emitter';

export class FakeLinks implements Links {
  /** The link that launches the app. */
  initialUrl: string | null = null;
  /** False makes `openUrl` reject, as on a phone without a mail app. */
  canOpenUrls = true;
  readonly openedUrls: string[] = [];
  appSettingsOpenCount = 0;
  private readonly incomingUrls = new Emitter<string>();

  async getInitialUrl() {
    return this.initialUrl;
  }

  onUrl(listener: (url: string) => void) {
    return this.incomingUrls.subscribe(listener);
  }

  async openUrl(url: string) {
    if (!this.canOpenUrls) {
      throw new Error(`No installed app handles ${url}`);
    }
    this.openedUrls.push(url);
  }

  async openAppSettings() {
    this.appSettingsOpenCount += 1;
  }

  /** Delivers a link to the running app. */
  fireUrl(url: string): void {
    this.incomingUrls.emit(url);
  }
}
