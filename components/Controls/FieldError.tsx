import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useTheme} from '../../styles';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface Props {
  message: string;
}

export function FieldError({message}: Props) {
  const {colours} = useTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={faCircleExclamation} size={13} color={colours.danger} />
      </View>
      <AppText
        role="alert"
        variant="caption"
        tone="danger"
        style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  icon: {paddingTop: 2.5},
  message: {flex: 1},
});
