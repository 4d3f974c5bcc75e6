import type {ComponentProps} from 'react';
import {Platform} from 'react-native';
import {TextField} from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  /** False for a field that accepts positive numbers only. */
  isSigned?: boolean;
}

// No numeric keypad on iOS has a minus sign.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Keeps the text as typed; read it with `readIntegerField`. */
export function IntegerField({isSigned = true, ...fieldProps}: Props) {
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      returnKeyType="done"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
