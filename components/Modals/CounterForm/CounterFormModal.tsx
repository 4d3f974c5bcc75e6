import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard, View, type ScrollView} from 'react-native';
import {showDialog} from '../../../lib/Services/overlayService';
import {SECTION_GAP} from '../../../styles';
import type {ScreenProps} from '../../../types/navigation';
import {ModalScreen, Notice} from '../../Controls';
import {useIsOffline} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {ColourPicker} from './ColourPicker';
import {CountdownFields} from './CountdownFields';
import {DaysSinceFields} from './DaysSinceFields';
import {DraftPreview} from './DraftPreview';
import {NameField} from './NameField';
import {OptionFields} from './OptionFields';
import {TemplateChips} from './TemplateChips';
import {TypePicker} from './TypePicker';
import {UpDownFields} from './UpDownFields';
import {useCounterForm} from './useCounterForm';

type Props = ScreenProps<'CounterForm'>;

const FIELDS_BY_TYPE = {
  up_down: UpDownFields,
  countdown: CountdownFields,
  days_since: DaysSinceFields,
};

export function CounterFormModal({navigation, route}: Props) {
  const context = useAppContext();
  const isOffline = useIsOffline();
  const form = useCounterForm(route.params ?? {});
  const {counterId, storedCounter, fieldProps, status} = form;
  const scrollRef = useRef<ScrollView>(null);
  const typeFieldsOffset = useRef(0);
  const isNew = storedCounter === null;
  const TypeFields = FIELDS_BY_TYPE[fieldProps.draft.type];

  usePreventRemove(form.hasUnsavedChanges, async ({data}) => {
    Keyboard.dismiss();
    const isConfirmed = await showDialog(context, {
      icon: 'question',
      title: isNew ? 'Discard this counter?' : 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (status === 'saved') {
      navigation.popTo('Counter', {counterId});
    }
  }, [status, navigation, counterId]);

  async function handleSave() {
    Keyboard.dismiss();
    const errors = await form.saveDraft();
    if (Object.keys(errors).length > 0) {
      context.services.haptics.playHaptic('warning');
      scrollRef.current?.scrollTo({
        y: errors.name ? 0 : typeFieldsOffset.current - SECTION_GAP,
      });
    }
  }

  return (
    <ModalScreen
      title={isNew ? 'New counter' : 'Edit counter'}
      leftAction={{label: 'Cancel', onPress: navigation.goBack}}
      rightAction={{
        label: 'Save',
        onPress: handleSave,
        isBusy: status === 'saving',
      }}
      scrollRef={scrollRef}>
      {isOffline && (
        <Notice
          tone="warning"
          icon={faCloudArrowUp}
          message="You're offline. Connect to save this counter."
        />
      )}
      {isNew && <TypePicker {...fieldProps} />}
      {isNew && <TemplateChips {...fieldProps} />}
      <DraftPreview settings={form.settings} storedCounter={storedCounter} />
      <NameField {...fieldProps} />
      <ColourPicker {...fieldProps} />
      <View
        onLayout={({nativeEvent}) => {
          typeFieldsOffset.current = nativeEvent.layout.y;
        }}>
        <TypeFields {...fieldProps} />
      </View>
      <OptionFields {...fieldProps} />
    </ModalScreen>
  );
}
