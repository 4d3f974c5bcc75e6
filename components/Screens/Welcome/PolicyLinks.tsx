import {StyleSheet, View} from 'react-native';
import {openPolicy} from '../../../lib/Services/policyService';
import {MIN_TOUCH_SIZE} from '../../../styles';
import {AppText, ScalePressable} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

export function PolicyLinks() {
  const context = useAppContext();

  function renderLink(policy: 'terms' | 'privacy', label: string) {
    return (
      <ScalePressable
        aria-label={label}
        onPress={() => openPolicy(context, policy)}
        style={styles.link}>
        <AppText variant="captionStrong" tone="primary">
          {label}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <View style={styles.container}>
      <AppText variant="caption" tone="secondary" isCentered>
        By starting, you accept our
      </AppText>
      <View style={styles.links}>
        {renderLink('terms', 'Terms')}
        <AppText variant="caption" tone="secondary">
          and
        </AppText>
        {renderLink('privacy', 'Privacy policy')}
      </View>
    </View>
  );
}

const LINK_PADDING = 13;

const styles = StyleSheet.create({
  container: {marginTop: 'auto', marginBottom: -16},
  // The touch targets overlap the line above, so that both lines read as one sentence.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -LINK_PADDING,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: LINK_PADDING,
  },
});
