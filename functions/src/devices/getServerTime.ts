import type {CallableResponse} from '../../../lib/Domain/callables';
import type {Dependencies} from '../core/dependencies';

export async function getServerTime({
  clock,
}: Dependencies): Promise<CallableResponse<'getServerTime'>> {
  return {nowMs: clock.getNowMs()};
}
