import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';

interface Props {
  icon: IconDefinition;
  title: string;
  description: string;
}

/** One benefit in a list outside a card. */
export function FeatureRow({icon, title, description}: Props) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1},
});
