import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {CounterInfo} from '../../../lib/Domain/counter';
import {
  API_KEY_PLACEHOLDER,
  listCurlExamples,
} from '../../../lib/Helpers/curlHelper';
import {copyText} from '../../../lib/Services/clipboardService';
import {
  AppText,
  Button,
  CodeBlock,
  SegmentedControl,
  Sheet,
} from '../../Controls';
import {useCounterEntry, useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  counter: CounterInfo;
  isVisible: boolean;
  onClose(): void;
}

export function ApiSheet({counter, isVisible, onClose}: Props) {
  const context = useAppContext();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const canChange = useCounterEntry(counter.id)?.membership.role !== 'viewer';
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const examples = listCurlExamples(
    context.services.config.apiOrigin,
    counter,
    canChange,
  );
  const example =
    examples.find(({title}) => title === selectedTitle) ?? examples[0];

  function openApiKeys() {
    onClose();
    navigation.navigate('ApiKeys');
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Use with the API"
      onClose={onClose}
      footer={
        <Button
          label="API keys"
          icon={faKey}
          variant="tinted"
          onPress={openApiKeys}
        />
      }>
      <CodeBlock
        label="Counter ID"
        text={counter.id}
        copyLabel="Copy counter ID"
        onCopy={() => copyText(context, counter.id, 'ID')}
      />
      {examples.length > 1 && (
        <SegmentedControl
          label="Request"
          options={examples.map(({title}) => ({value: title, label: title}))}
          value={example.title}
          onChange={setSelectedTitle}
        />
      )}
      <CodeBlock
        label="Command"
        text={example.command}
        copyLabel="Copy command"
        onCopy={() => copyText(context, example.command, 'Command')}
      />
      <AppText variant="caption" tone="secondary" isCentered>
        {`Replace ${API_KEY_PLACEHOLDER} with one of your API keys.${isPro ? '' : ' Keys come with Pro.'}`}
      </AppText>
    </Sheet>
  );
}
