import type {ErrorUtils} from 'react-native';
import type {CallFunction} from '../../lib/Apis/callableApi';
import {createCrashReporter} from '../../lib/Apis/crashApi';
import {
  FATAL_REPORT_DELAY_MS,
  reportUncaughtErrors,
} from '../../lib/Services/crashService';
import {FakeCrashReporter} from '../fakes/fakeOutputs';

test('the release reporter sends the class and frames, and no message', () => {
  const callFunction = jest.fn().mockResolvedValue(undefined);
  const reporter = createCrashReporter(callFunction as CallFunction);

  reporter.reportError(new RangeError('Sam has no counter named Laps'));

  expect(callFunction).toHaveBeenCalledWith('reportCrash', {
    errorClass: 'RangeError',
    frames: expect.any(Array),
  });
  expect(JSON.stringify(callFunction.mock.calls)).not.toMatch(/Sam|Laps/);
});

describe('reportUncaughtErrors', () => {
  const error = new Error('Uncaught');

  function installHandler() {
    const previousHandler = jest.fn();
    const reporter = new FakeCrashReporter();
    let handler: ReturnType<ErrorUtils['getGlobalHandler']> = previousHandler;
    reportUncaughtErrors(
      {
        getGlobalHandler: () => handler,
        setGlobalHandler: newHandler => (handler = newHandler),
      },
      reporter,
    );
    return {handler, previousHandler, reporter};
  }

  afterEach(() => jest.useRealTimers());

  test('reports a non-fatal error and passes it on at once', () => {
    const {handler, previousHandler, reporter} = installHandler();

    handler(error, false);

    expect(reporter.reportedErrors).toEqual([error]);
    expect(previousHandler).toHaveBeenCalledWith(error, false);
  });

  test('passes a fatal error on only after the report has had time to leave', () => {
    jest.useFakeTimers();
    const {handler, previousHandler, reporter} = installHandler();

    handler(error, true);

    expect(reporter.reportedErrors).toEqual([error]);
    expect(previousHandler).not.toHaveBeenCalled();
    jest.advanceTimersByTime(FATAL_REPORT_DELAY_MS);
    expect(previousHandler).toHaveBeenCalledWith(error, true);
  });
});
