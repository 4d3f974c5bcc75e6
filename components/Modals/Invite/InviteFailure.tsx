import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type {FailureReason} from '../../../lib/Apis/apiError';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {Button, EmptyState} from '../../Controls';

interface Props {
  reason: FailureReason;
  onRetry(): void;
  onClose(): void;
}

export function InviteFailure({reason, onRetry, onClose}: Props) {
  if (reason === 'invalid_invite') {
    return (
      <EmptyState
        icon={faLinkSlash}
        isDestructive
        title={getFailureMessage(reason)}
        message="Ask the person who sent it for a new link.">
        <Button label="Close" onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={faCloud}
      title="Your invite is waiting"
      message={getFailureMessage(reason)}>
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
