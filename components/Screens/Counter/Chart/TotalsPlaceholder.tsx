import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../../../../styles';
import {AppText, Button} from '../../../Controls';
import {CHART_HEIGHT} from './BarChart';
import type {TotalsState} from './useTotals';

interface Props {
  state: TotalsState<unknown>;
}

const MESSAGES = {
  offline: "Totals appear once you're back online.",
  failed: "Couldn't load the totals.",
};

export function TotalsPlaceholder({state: {status, retryFetch}}: Props) {
  const {colours} = useTheme();
  return (
    <View style={styles.placeholder}>
      {status === 'pending' ? (
        <ActivityIndicator
          aria-label="Loading totals"
          color={colours.primary}
        />
      ) : (
        <AppText variant="callout" tone="secondary" isCentered>
          {MESSAGES[status]}
        </AppText>
      )}
      {status === 'failed' && (
        <Button
          label="Try again"
          variant="text"
          isCompact
          onPress={retryFetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
