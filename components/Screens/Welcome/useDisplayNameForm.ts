import {useState} from 'react';
import {MAX_DISPLAY_NAME_LENGTH} from '../../../lib/Domain/limits';
import {normalizeName} from '../../../lib/Domain/names';
import {getNameError} from '../../../lib/Helpers/nameHelper';

export interface DisplayNameForm {
  text: string;
  error: string | null;
  changeText(text: string): void;
  submitName(): void;
}

/** Calls `onSubmit` with the normalized name, once it is valid. */
export function useDisplayNameForm(
  initialText: string,
  onSubmit: (displayName: string) => void,
): DisplayNameForm {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getNameError(text, MAX_DISPLAY_NAME_LENGTH);
  return {
    text,
    error: hasSubmitted ? error : null,
    changeText: setText,
    submitName() {
      setHasSubmitted(true);
      if (!error) {
        onSubmit(normalizeName(text));
      }
    },
  };
}
