import {StyleSheet, View} from 'react-native';
import {openPolicy} from '../../../lib/Services/policyService';
import {AppText, Button} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

export function PolicyLinks() {
  const context = useAppContext();
  return (
    <View style={styles.container}>
      <AppText variant="caption" tone="secondary" isCentered>
        By starting, you accept our
      </AppText>
      <View style={styles.links}>
        <Button
          label="Terms"
          variant="text"
          isCompact
          onPress={() => openPolicy(context, 'terms')}
        />
        <AppText variant="caption" tone="secondary">
          and
        </AppText>
        <Button
          label="Privacy policy"
          variant="text"
          isCompact
          onPress={() => openPolicy(context, 'privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: 'auto', marginBottom: -16},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
