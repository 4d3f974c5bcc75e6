import type {ParsedRequest, WriteResult} from '../../../lib/Domain/callables';
import {MAX_VALUE} from '../../../lib/Domain/limits';
import {clampValue} from '../../../lib/Domain/upDown';
import type {CallerContext} from '../core/caller';
import {createFieldError} from '../core/errors';
import {requireType} from './memberAccess';
import {requireVersion, runOperationOnce, writeValue} from './valueOperations';

export function setCounter(
  context: CallerContext,
  request: ParsedRequest<'setCounter'>,
): Promise<WriteResult> {
  const {opId, value, expectedVersion} = request;
  return runOperationOnce(context, request, (draft, actor) => {
    const counter = requireType(draft.counter, 'up_down');
    requireVersion(draft, expectedVersion);
    if (clampValue(value, counter) !== value) {
      throw createFieldError(
        'value',
        `must be from ${counter.min ?? -MAX_VALUE} to ${counter.max ?? MAX_VALUE}, received ${value}`,
      );
    }
    writeValue(draft, actor, {opId, action: 'set', newValue: value});
  });
}
