import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, createThemedStyles} from '../../../styles';
import {AppText} from '../../Controls';

interface Props {
  stepNumber: number;
  text: string;
}

export function InstructionStep({stepNumber, text}: Props) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        <AppText variant="label" tone="primary" allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: CARD_PADDING,
      paddingVertical: 12,
    },
    badge: {
      width: 28,
      height: 28,
      borderRadius: 14,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colours.primaryTint,
    },
    text: {flex: 1},
  }),
);
