import type {Unsubscribe} from '../../lib/Platform/system';
import {
  getCounterView,
  startPhoneWithCounter,
} from '../support/headlessCounters';
import type {HeadlessPhone} from '../support/headlessPhone';
import type {TestDevice} from '../support/testDevice';
import {waitUntil} from '../support/waitUntil';

interface WriteRequest {
  opId?: string;
  operations?: {opId: string}[];
}

/** A phone that records what happened to each of its operations, and answers its dialogs. */
export class ModelPhone {
  readonly queuedOpIds = new Set<string>();
  readonly acknowledgedOpIds = new Set<string>();
  /** Operations that the user was told about, or declined to apply. */
  reportedDropCount = 0;
  private conflictCount = 0;
  private removeFault: Unsubscribe | null = null;

  private constructor(
    readonly device: TestDevice,
    readonly phone: HeadlessPhone,
    private readonly counterId: string,
  ) {}

  static async start(
    device: TestDevice,
    counterId: string,
  ): Promise<ModelPhone> {
    const model = new ModelPhone(
      device,
      await startPhoneWithCounter(counterId, {device}),
      counterId,
    );
    model.observeResponses();
    model.observeLaunch();
    return model;
  }

  get view() {
    return getCounterView(this.phone, this.counterId);
  }

  setFault(fault: 'dropRequests' | 'dropResponses' | null): void {
    this.removeFault?.();
    this.removeFault = fault && this.phone.network[fault]('*');
  }

  async restart(): Promise<void> {
    await this.phone.context.stores.counters.updateRecord(
      this.counterId,
      record => record,
    );
    await this.phone.restart();
    this.observeLaunch();
    await waitUntil(
      () => this.phone.context.stores.session.getState().isHydrated,
    );
  }

  private observeResponses(): void {
    this.phone.network.interceptCalls('*', async (sendRequest, call) => {
      const response = await sendRequest();
      const {opId, operations = []} = call.request as WriteRequest;
      [opId, ...operations.map(op => op.opId)].forEach(
        id => id && this.acknowledgedOpIds.add(id),
      );
      return response;
    });
  }

  private observeLaunch(): void {
    const {counters, overlays} = this.phone.context.stores;
    counters.subscribeToRecords(counterId =>
      counters
        .getRecord(counterId)
        ?.pendingOps.forEach(({opId}) => this.queuedOpIds.add(opId)),
    );
    overlays.subscribe(({dialogs: [dialog]}) => {
      if (dialog?.title === 'Change not saved') {
        this.reportedDropCount += Number(
          /^Your (\d+) changes/.exec(dialog.message)?.[1] ?? 1,
        );
        dialog.submitAnswer(true);
      } else if (dialog?.icon === 'conflict') {
        const isConfirmed = ++this.conflictCount % 2 === 0;
        this.reportedDropCount += isConfirmed ? 0 : 1;
        dialog.submitAnswer(isConfirmed);
      }
    });
  }
}
