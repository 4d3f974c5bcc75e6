/** Fakes that record what the app hands to the phone. */
import type {
  WidgetCounter,
  WidgetSnapshot,
} from '../../lib/Domain/widgetSnapshot';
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
  /** The argument of the latest `publishSnapshot` or `publishCounters` call. */
  lastPublishedJson: string | null = null;
  pendingChangeCount = 0;

  async publishSnapshot(snapshotJson: string) {
    this.lastPublishedJson = snapshotJson;
    this.snapshotJson = snapshotJson;
  }

  async publishCounters(countersJson: string) {
    this.lastPublishedJson = countersJson;
    const published: WidgetCounter[] = JSON.parse(countersJson);
    if (this.snapshotJson !== null) {
      const snapshot: WidgetSnapshot = JSON.parse(this.snapshotJson);
      const counters = snapshot.counters.map(
        counter => published.find(({id}) => id === counter.id) ?? counter,
      );
      this.snapshotJson = JSON.stringify({...snapshot, counters});
    }
  }

  async setApiKey(apiKey: string) {
    this.apiKey = apiKey;
  }

  async countPendingChanges() {
    return this.pendingChangeCount;
  }

  async clearWidgetData() {
    this.pendingChangeCount = 0;
    this.snapshotJson = null;
    this.apiKey = null;
  }
}
