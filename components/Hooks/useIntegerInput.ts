import {useState} from 'react';
import type {Bounds} from '../../lib/Domain/upDown';
import {readIntegerField} from '../../lib/Helpers/integerFieldHelper';
import {useLocale} from './storeHooks';

/** The state of a single IntegerField. Its error shows on submission and clears on typing. */
export function useIntegerInput(bounds: Bounds, initialText = '') {
  const locale = useLocale();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  /** Returns undefined, and shows the cause, when the text is invalid. */
  function readValue(): number | undefined {
    const result = readIntegerField(text, locale, bounds);
    setError(result.error);
    return result.value;
  }

  return {
    fieldProps: {value: text, onChangeText: changeText, error},
    readValue,
  };
}
