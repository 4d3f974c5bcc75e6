import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {StyleSheet, View} from 'react-native';
import {GRADIENT_COLOURS} from '../../../../styles';
import {AppText, Icon} from '../../../Controls';

export function ViewerNote() {
  return (
    <View style={styles.note}>
      <Icon icon={faEye} size={15} color={GRADIENT_COLOURS.text} />
      <AppText variant="callout" tone="onGradient" style={styles.text}>
        View only. The owner can let you count.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 4,
  },
  text: {flexShrink: 1},
});
