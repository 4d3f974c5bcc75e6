import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../styles';
import {AppText} from './AppText';

interface Props {
  label: string;
}

export function LoadingState({label}: Props) {
  const {colours} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colours.primary} />
      <AppText variant="callout" tone="secondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: 24,
  },
});
