import type {AppContext} from './appContext';
import {showToast} from './overlayService';

/** `subject` names the text in the confirmation, as in "Key copied". */
export function copyText(
  context: AppContext,
  text: string,
  subject: string,
): void {
  context.services.clipboard.setText(text);
  showToast(context, {message: `${subject} copied`, tone: 'success'});
}
