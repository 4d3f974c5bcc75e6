import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, ROW_HEIGHT} from '../../../styles';
import {AppText, FieldError, Icon} from '../../Controls';

interface Props {
  label: string;
  error?: string;
  /** PickerChips, which wrap below the label when the row is too narrow. */
  children: ReactNode;
}

export function DateRow({label, error, children}: Props) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.label}>
          <View style={styles.icon}>
            <Icon icon={faCalendarDay} />
          </View>
          <AppText>{label}</AppText>
        </View>
        <View style={styles.chips}>{children}</View>
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: CARD_PADDING},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  label: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  icon: {width: 22, alignItems: 'center'},
  chips: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingVertical: 3,
  },
  error: {paddingBottom: 10},
});
