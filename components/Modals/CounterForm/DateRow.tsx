import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING} from '../../../styles';
import {FieldError, ListRow} from '../../Controls';

interface Props {
  label: string;
  error?: string;
  /** PickerChips. */
  children: ReactNode;
}

export function DateRow({label, error, children}: Props) {
  return (
    <View>
      <ListRow label={label} icon={faCalendarDay} accessory={children} />
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: CARD_PADDING, paddingBottom: 10},
});
