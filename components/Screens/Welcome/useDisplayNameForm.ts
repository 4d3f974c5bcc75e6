import {useRef, useState, type Ref} from 'react';
import type {TextInput} from 'react-native';
import {MAX_DISPLAY_NAME_LENGTH} from '../../../lib/Domain/limits';
import {normalizeName} from '../../../lib/Domain/names';
import {getNameError} from '../../../lib/Helpers/nameHelper';

export interface DisplayNameForm {
  inputRef: Ref<TextInput>;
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
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getNameError(text, MAX_DISPLAY_NAME_LENGTH);
  return {
    inputRef,
    text,
    error: hasSubmitted ? error : null,
    changeText: setText,
    submitName() {
      setHasSubmitted(true);
      if (error) {
        // With large text, the field and its error can be scrolled out of view.
        inputRef.current?.focus();
      } else {
        onSubmit(normalizeName(text));
      }
    },
  };
}
