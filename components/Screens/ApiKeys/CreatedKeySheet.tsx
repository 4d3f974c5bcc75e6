import {useState} from 'react';
import {buildListCommand} from '../../../lib/Helpers/curlHelper';
import {copyText} from '../../../lib/Services/clipboardService';
import {showDialog} from '../../../lib/Services/overlayService';
import {Button, CodeBlock, Notice, Sheet} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  apiKey: string;
  onClose(): void;
}

/** Open while mounted. */
export function CreatedKeySheet({apiKey, onClose}: Props) {
  const context = useAppContext();
  const [isCopied, setIsCopied] = useState(false);
  const command = buildListCommand(context.services.config.apiOrigin, apiKey);

  function copySecret(text: string, subject: string) {
    copyText(context, text, subject);
    setIsCopied(true);
  }

  async function requestClose() {
    const canClose =
      isCopied ||
      (await showDialog(context, {
        icon: 'warning',
        title: 'Close without copying?',
        message: "This key can't be shown again.",
        confirmLabel: 'Close anyway',
        cancelLabel: 'Go back',
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title="Your new key"
      onClose={requestClose}
      footer={<Button label="Done" onPress={requestClose} />}>
      <Notice
        tone="warning"
        message="Copy it now: it's shown only once. Anyone who has it can change your counters."
      />
      <CodeBlock
        label="API key"
        text={apiKey}
        copyLabel="Copy key"
        onCopy={() => copySecret(apiKey, 'Key')}
      />
      <CodeBlock
        label="Try it in a terminal"
        text={command}
        copyLabel="Copy command"
        onCopy={() => copySecret(command, 'Command')}
      />
    </Sheet>
  );
}
