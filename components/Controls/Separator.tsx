import {StyleSheet, View} from 'react-native';
import {CARD_PADDING, createThemedStyles} from '../../styles';

export function Separator() {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    line: {
      height: 1,
      marginHorizontal: CARD_PADDING,
      backgroundColor: colours.border,
    },
  }),
);
