import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface Props {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  return (
    <TextField
      {...props}
      isLabelHidden
      placeholder={props.placeholder ?? props.label}
      icon={faMagnifyingGlass}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon={faCircleXmark}
              label="Clear search"
              variant="muted"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: {marginRight: -12},
});
