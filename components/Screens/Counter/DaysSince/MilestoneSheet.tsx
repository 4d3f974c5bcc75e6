import {useState} from 'react';
import type {DaysSinceInfo} from '../../../../lib/Domain/counter';
import {updateCounter} from '../../../../lib/Services/counterService';
import {Button, Sheet} from '../../../Controls';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useBusyTask} from '../../../Hooks/useBusyTask';
import {MilestoneEditor} from './MilestoneEditor';

interface Props {
  counter: DaysSinceInfo;
  onClose(): void;
}

export function MilestoneSheet({counter, onClose}: Props) {
  const context = useAppContext();
  const [milestones, setMilestones] = useState(counter.milestones);
  const [isSaving, runTask] = useBusyTask();

  async function saveMilestones() {
    const settings = {...counter, milestones};
    const isSaved = await runTask(() =>
      updateCounter(context, counter.id, counter, settings),
    );
    if (isSaved) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible
      title="Milestones"
      onClose={onClose}
      footer={
        <Button label="Save" isBusy={isSaving} onPress={saveMilestones} />
      }>
      <MilestoneEditor
        milestones={milestones}
        colour={counter.colour}
        onChange={setMilestones}
      />
    </Sheet>
  );
}
