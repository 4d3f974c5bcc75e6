import {saveDisplayName} from '../../../lib/Services/personalDataService';
import {Button} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {useBusyTask} from '../../Hooks/useBusyTask';
import {DisplayNameField} from '../Welcome/DisplayNameField';
import {useDisplayNameForm} from '../Welcome/useDisplayNameForm';

interface Props {
  displayName: string;
  onSaved(): void;
}

export function DisplayNameEditor({displayName, onSaved}: Props) {
  const context = useAppContext();
  const [isSaving, runTask] = useBusyTask();
  const form = useDisplayNameForm(displayName, async newName => {
    const {isOk} = await runTask(() => saveDisplayName(context, newName));
    if (isOk) {
      onSaved();
    }
  });
  return (
    <>
      <DisplayNameField form={form} isFocusedOnMount />
      <Button label="Save" isBusy={isSaving} onPress={form.submitName} />
    </>
  );
}
