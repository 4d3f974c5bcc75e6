import {ApiError, type FailureReason} from '../../lib/Apis/apiError';
import type {CallFunction} from '../../lib/Apis/callableApi';
import type {CallableName} from '../../lib/Domain/callables';
import type {Unsubscribe} from '../../lib/Platform/system';
import type {FakeClock, FakeConnectivity} from './fakeSystem';

export interface RecordedCall {
  name: CallableName;
  request: unknown;
}

/** `sendRequest` forwards the call; the interceptor's result is what the app receives. */
export type CallInterceptor = (
  sendRequest: () => Promise<unknown>,
  call: RecordedCall,
) => Promise<unknown>;

/** A callable's name, or `*` for every callable. */
type CallMatcher = CallableName | '*';

function createConnectionError(): ApiError {
  return new ApiError('unreachable', 'The connection was lost');
}

/** Sits between the app and the callables. Each fault lasts until its returned function is called. */
export class FakeNetwork {
  /** Every call that the app made, whether or not it arrived. */
  readonly calls: RecordedCall[] = [];
  private readonly rules = new Set<{
    matcher: CallMatcher;
    intercept: CallInterceptor;
  }>();

  constructor(
    private readonly connectivity: FakeConnectivity,
    private readonly clock: FakeClock,
  ) {
    this.interceptCalls('getServerTime', async sendRequest => {
      const {nowMs} = (await sendRequest()) as {nowMs: number};
      return {nowMs: nowMs + this.clock.advancedMs};
    });
  }

  wrapCallFunction(callFunction: CallFunction): CallFunction {
    return (name, request) => {
      const call = {name, request};
      this.calls.push(call);
      let sendRequest = async (): Promise<unknown> => {
        this.assertConnected();
        const response = await callFunction(name, request);
        this.assertConnected();
        return response;
      };
      for (const {matcher, intercept} of this.rules) {
        if (matcher === name || matcher === '*') {
          const sendInnerRequest = sendRequest;
          sendRequest = () => intercept(sendInnerRequest, call);
        }
      }
      return sendRequest() as Promise<never>;
    };
  }

  countCalls(name: CallableName): number {
    return this.calls.filter(call => call.name === name).length;
  }

  interceptCalls(
    matcher: CallMatcher,
    intercept: CallInterceptor,
  ): Unsubscribe {
    const rule = {matcher, intercept};
    this.rules.add(rule);
    return () => void this.rules.delete(rule);
  }

  /** The server never receives the request. */
  dropRequests(matcher: CallMatcher): Unsubscribe {
    return this.interceptCalls(matcher, () =>
      Promise.reject(createConnectionError()),
    );
  }

  /** The server applies the request, and the app sees a failure. */
  dropResponses(matcher: CallMatcher): Unsubscribe {
    return this.interceptCalls(matcher, async sendRequest => {
      await sendRequest().catch(() => {});
      throw createConnectionError();
    });
  }

  /** The app sees a refusal with `reason`; the server receives nothing. */
  refuseCalls(matcher: CallMatcher, reason: FailureReason): Unsubscribe {
    return this.interceptCalls(matcher, () =>
      Promise.reject(new ApiError(reason, `Refused with ${reason}`)),
    );
  }

  /** Requests wait on the phone until they are released. */
  holdRequests(matcher: CallMatcher): Unsubscribe {
    return this.holdCalls(matcher, (sendRequest, released) =>
      released.then(sendRequest),
    );
  }

  /** The server applies the request, and the response waits until it is released. */
  holdResponses(matcher: CallMatcher): Unsubscribe {
    return this.holdCalls(matcher, (sendRequest, released) =>
      sendRequest().finally(() => released),
    );
  }

  private holdCalls(
    matcher: CallMatcher,
    holdCall: (
      sendRequest: () => Promise<unknown>,
      released: Promise<void>,
    ) => Promise<unknown>,
  ): Unsubscribe {
    let releaseCalls: () => void;
    const released = new Promise<void>(resolve => (releaseCalls = resolve));
    const removeRule = this.interceptCalls(matcher, sendRequest =>
      holdCall(sendRequest, released),
    );
    return () => {
      removeRule();
      releaseCalls();
    };
  }

  private assertConnected(): void {
    if (!this.connectivity.isConnected) {
      throw createConnectionError();
    }
  }
}
