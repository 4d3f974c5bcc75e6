import {faHashtag} from '@fortawesome/free-solid-svg-icons/faHashtag';
import {faPlusMinus} from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useNavigation} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {showProPrompt} from '../../../lib/Services/overlayService';
import {SECTION_GAP} from '../../../styles';
import {Button, ListRow, Notice, Section, StackScreen} from '../../Controls';
import {useIsOffline, useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {CounterWidgetPreview} from './CounterWidgetPreview';
import {InstructionStep} from './InstructionStep';
import {ANDROID_INSTRUCTIONS, IOS_INSTRUCTIONS} from './widgetInstructions';

export function WidgetHelpScreen() {
  const context = useAppContext();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isOffline = useIsOffline();
  const hasKey = useStore(
    context.stores.preferences,
    state => state.widgetKeyId !== null,
  );
  const {steps, widgetNote, shortcutNote} =
    Platform.OS === 'android' ? ANDROID_INSTRUCTIONS : IOS_INSTRUCTIONS;
  return (
    <StackScreen
      title="Widgets"
      onBack={() => navigation.goBack()}
      footer={
        isPro ? undefined : (
          <Button
            label="Unlock with Pro"
            onPress={() => showProPrompt(context, 'widgets')}
          />
        )
      }>
      {isPro && !hasKey && isOffline && (
        <Notice
          tone="warning"
          message="Connect to the internet to finish setting up. Until then, taps on a widget wait on this phone."
        />
      )}
      <CounterWidgetPreview type="countdown" isWide />
      <View style={styles.previewRow}>
        <CounterWidgetPreview type="up_down" />
        <CounterWidgetPreview type="days_since" />
      </View>
      <Section title="Add a widget" footnote={widgetNote}>
        {steps.map((text, index) => (
          <InstructionStep key={text} stepNumber={index + 1} text={text} />
        ))}
      </Section>
      <Section title="Shortcuts" footnote={shortcutNote}>
        <ListRow
          icon={faPlusMinus}
          label="Change counter by N"
          subtitle="Add or subtract any amount"
        />
        <ListRow
          icon={faHashtag}
          label="Get counter value"
          subtitle="The count, days left or days since"
        />
        <ListRow
          icon={faRotateLeft}
          label="Reset counter"
          subtitle="Start a count or a streak again"
        />
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  previewRow: {flexDirection: 'row', gap: SECTION_GAP},
});
