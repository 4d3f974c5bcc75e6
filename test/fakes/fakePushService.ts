import type {PushMessage} from '../../lib/Domain/documents';
import type {
  BackgroundTasks,
  LocalNotification,
  PushMessageSource,
  PushService,
  ScheduledNotification,
} from '../../lib/Platform/pushService';
import type {PermissionStatus} from '../../lib/Platform/system';
import {Emitter} from './emitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export class FakePushService implements PushService {
  permission: PermissionStatus = 'undetermined';
  /** What the user chooses in the system's permission prompt. */
  permissionAnswer: PermissionStatus = 'granted';
  getPermissionAnswer = async () => this.permissionAnswer;
  isExactSchedulingAllowed = true;
  exactAlarmSettingsOpenCount = 0;
  /** Real server messages, delivered along with those of `fireMessage`. */
  messageSource: PushMessageSource | null = null;
  /** Pending triggers by ID. */
  readonly scheduled = new Map<string, ScheduledNotification>();
  /** Everything that the user saw, from `show` and from fired triggers. */
  readonly shown: LocalNotification[] = [];
  readonly displays = new Emitter<LocalNotification>();

  private readonly firedMessages: PushMessage[] = [];
  private readonly messages = new Emitter<PushMessage>();
  private readonly opens = new Emitter<string>();
  private launchCounterId: string | null = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.permission = await this.getPermissionAnswer();
    }
    return this.permission;
  }

  async getToken() {
    return FAKE_PUSH_TOKEN;
  }

  onMessage(listener: (message: PushMessage) => void, cursorMs: number) {
    const unsubscribeFromFake = this.messages.subscribe(listener);
    const unsubscribeFromSource = this.messageSource?.onMessage(
      listener,
      cursorMs,
    );
    return () => {
      unsubscribeFromFake();
      unsubscribeFromSource?.();
    };
  }

  async fetchMessages(cursorMs: number) {
    return [
      ...this.firedMessages.filter(message => message.createdAt > cursorMs),
      ...((await this.messageSource?.fetchMessages(cursorMs)) ?? []),
    ].sort((a, b) => a.createdAt - b.createdAt);
  }

  async show(notification: LocalNotification) {
    this.display(notification);
  }

  async scheduleTrigger(notification: ScheduledNotification) {
    this.scheduled.set(notification.id, notification);
  }

  async cancelScheduled(ids: string[]) {
    ids.forEach(id => this.scheduled.delete(id));
  }

  async getScheduledIds() {
    return [...this.scheduled.keys()];
  }

  async cancelAll() {
    this.scheduled.clear();
    this.shown.length = 0;
  }

  async canScheduleExactly() {
    return this.isExactSchedulingAllowed;
  }

  async openExactAlarmSettings() {
    this.exactAlarmSettingsOpenCount += 1;
  }

  onOpen(listener: (counterId: string) => void) {
    const unsubscribe = this.opens.subscribe(listener);
    const counterId = this.launchCounterId;
    this.launchCounterId = null;
    if (counterId) {
      Promise.resolve(counterId).then(listener);
    }
    return unsubscribe;
  }

  /** Delivers a server message to listeners and to later `fetchMessages` calls. */
  fireMessage(message: PushMessage): void {
    this.firedMessages.push(message);
    this.messages.emit(message);
  }

  /** Shows a pending trigger without telling the app, as the system does. */
  fireTrigger(id: string): void {
    const notification = this.scheduled.get(id);
    if (!notification) {
      throw new Error(`No trigger with ID ${id} is pending`);
    }
    this.scheduled.delete(id);
    this.display(notification);
  }

  fireDueTriggers(nowMs: number): void {
    [...this.scheduled.values()]
      .filter(({at}) => at <= nowMs)
      .forEach(({id}) => this.fireTrigger(id));
  }

  /** Taps a notification. With the app stopped, the next launch receives it. */
  fireOpen(counterId: string): void {
    if (this.opens.hasListeners) {
      this.opens.emit(counterId);
    } else {
      this.launchCounterId = counterId;
    }
  }

  private display(notification: LocalNotification): void {
    if (this.permission === 'granted') {
      this.shown.push(notification);
      this.displays.emit(notification);
    }
  }
}

export class FakeBackgroundTasks implements BackgroundTasks {
  private readonly tasks = new Set<() => Promise<void>>();

  registerPeriodicTask(task: () => Promise<void>) {
    this.tasks.add(task);
    return () => void this.tasks.delete(task);
  }

  async runTasks(): Promise<void> {
    await Promise.all([...this.tasks].map(task => task()));
  }
}
