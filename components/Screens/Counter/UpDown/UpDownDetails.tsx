import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {Card} from '../../../Controls';
import {CounterReminderRow} from '../../../Modals/Reminders/CounterReminderRow';
import {ChartCard} from '../Chart/ChartCard';

interface Props {
  counter: UpDownInfo;
}

export function UpDownDetails({counter}: Props) {
  return (
    <>
      <ChartCard counter={counter} />
      <Card>
        <CounterReminderRow counterId={counter.id} />
      </Card>
    </>
  );
}
