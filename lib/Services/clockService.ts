import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';
import {subscribeToActivation} from './systemService';

const MAX_SAMPLE_COUNT = 3;
const ACCURATE_ROUND_TRIP_MS = 500;

async function takeSample({services}: AppContext) {
  const sentAt = services.clock.getNowMs();
  const {nowMs} = await services.callFunction('getServerTime', {});
  const roundTripMs = services.clock.getNowMs() - sentAt;
  return {roundTripMs, offsetMs: Math.round(nowMs - sentAt - roundTripMs / 2)};
}

/** Keeps the known offset while it is within the sample's error. A cold start makes a slow sample. */
async function measureClockOffset(
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  const {preferences} = context.stores;
  for (let index = 0; index < MAX_SAMPLE_COUNT; index += 1) {
    const sample = await takeSample(context).catch(() => null);
    if (!sample || signal.aborted) {
      return;
    }
    const {offsetMs, roundTripMs} = sample;
    if (roundTripMs < 0) {
      // The phone's clock was set back during the request, so offsetMs is wrong.
      continue;
    }
    const errorMs = Math.max(roundTripMs, ACCURATE_ROUND_TRIP_MS) / 2;
    if (Math.abs(offsetMs - preferences.getState().clockOffsetMs) > errorMs) {
      preferences.setState({clockOffsetMs: offsetMs});
    }
    if (roundTripMs <= ACCURATE_ROUND_TRIP_MS) {
      return;
    }
  }
}

/** Measures the server's clock offset now, and on every reconnect and foregrounding. */
export function startClockSync(context: AppContext): Unsubscribe {
  const controller = new AbortController();
  const unsubscribe = subscribeToActivation(context, () =>
    measureClockOffset(context, controller.signal),
  );
  measureClockOffset(context, controller.signal);
  return () => {
    controller.abort();
    unsubscribe();
  };
}
