/** Fakes that record what the app hands to the phone. */
import type {CrashReporter} from '../../lib/Platform/crashReporter';
import type {
  ClipboardAccess,
  HapticKind,
  Haptics,
  KeepAwake,
  SharedFile,
  ShareSheet,
} from '../../lib/Platform/system';
import type {WidgetBridge} from '../../lib/Platform/widgetBridge';

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playHaptic(kind: HapticKind) {
    this.playedKinds.push(kind);
  }
}

export class FakeClipboard implements ClipboardAccess {
  text = '';

  async getText() {
    return this.text;
  }

  setText(text: string) {
    this.text = text;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false;

  setKeepAwake(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}

export class FakeCrashReporter implements CrashReporter {
  readonly reportedErrors: unknown[] = [];

  reportError(error: unknown) {
    this.reportedErrors.push(error);
  }
}

export class FakeWidgetBridge implements WidgetBridge {
  snapshotJson: string | null = null;
  apiKey: string | null = null;

  async publishSnapshot(snapshotJson: string) {
    this.snapshotJson = snapshotJson;
  }

  async setApiKey(apiKey: string) {
    this.apiKey = apiKey;
  }

  async clearWidgetData() {
    this.snapshotJson = null;
    this.apiKey = null;
  }
}
