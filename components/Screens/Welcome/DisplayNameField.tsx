import {StyleSheet} from 'react-native';
import {MAX_DISPLAY_NAME_LENGTH} from '../../../lib/Domain/limits';
import {TextField} from '../../Controls';
import type {DisplayNameForm} from './useDisplayNameForm';

interface Props {
  form: DisplayNameForm;
  isFocusedOnMount?: boolean;
}

export function DisplayNameField({form, isFocusedOnMount}: Props) {
  return (
    <TextField
      ref={form.inputRef}
      containerStyle={styles.field}
      label="What should people call you?"
      placeholder="Your name or a nickname"
      hint="Shown next to the changes you make."
      value={form.text}
      error={form.error}
      maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
      autoFocus={isFocusedOnMount}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={form.changeText}
      onSubmitEditing={form.submitName}
    />
  );
}

const styles = StyleSheet.create({
  field: {marginTop: 8},
});
