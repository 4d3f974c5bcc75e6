import {
  findRecoveryCodeProblem,
  normalizeRecoveryCode,
  RECOVERY_CODE_LENGTH,
} from '../Domain/recoveryCode';
import {parseInviteLink} from '../Domain/inviteLink';

/** Returns the field error for typed, pasted or scanned text, or null if it is a recovery code. */
export function getRecoveryCodeError(text: string): string | null {
  const problem = findRecoveryCodeProblem(normalizeRecoveryCode(text));
  if (!problem) {
    return null;
  }
  if (text.includes('/') && parseInviteLink(text)) {
    return "That's an invite to a counter, not a recovery code";
  }
  if (problem.kind === 'invalid_character') {
    return `A recovery code has no “${problem.character}” in it`;
  }
  return problem.length === 0
    ? 'Enter your recovery code'
    : `A recovery code has ${RECOVERY_CODE_LENGTH} characters. This has ${problem.length}.`;
}
