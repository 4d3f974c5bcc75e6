import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {runAction} from '../../../lib/Services/actionService';
import {showDialog, showToast} from '../../../lib/Services/overlayService';
import {replaceRecoveryCode} from '../../../lib/Services/recoveryService';
import {Section, TaskRow} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';

export function ReplaceCodeSection() {
  const context = useAppContext();
  const [isReplacing, runTask] = useBusyTask();

  async function confirmReplacement() {
    const isConfirmed = await showDialog(context, {
      icon: 'warning',
      title: 'Sign out other phones?',
      message:
        'You get a new recovery code. The old code and all your API keys stop working, and your other phones are signed out. Your counters stay here.',
      confirmLabel: 'Sign out and replace code',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {isOk} = await runTask(() =>
      runAction(context, () => replaceRecoveryCode(context)),
    );
    if (isOk) {
      showToast(context, {
        message: 'Other phones are signed out. Save your new code.',
        tone: 'success',
      });
    }
  }

  return (
    <Section footnote="Lost a phone, or showed the code to someone? This replaces the code.">
      <TaskRow
        icon={faRightFromBracket}
        label="Sign out other phones"
        isDestructive
        isBusy={isReplacing}
        onPress={confirmReplacement}
      />
    </Section>
  );
}
