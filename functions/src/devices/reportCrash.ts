import type {ParsedRequest} from '../../../lib/Domain/callables';
import type {Dependencies} from '../core/dependencies';

/** Logs no caller, so a report cannot be tied to a device. */
export async function reportCrash(
  {logger}: Dependencies,
  {errorClass, frames}: ParsedRequest<'reportCrash'>,
): Promise<void> {
  logger.error('app_crashed', {errorClass, frames});
}
