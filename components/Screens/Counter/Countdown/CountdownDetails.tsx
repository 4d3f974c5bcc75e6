import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faCalendarPlus} from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useNavigation} from '@react-navigation/native';
import {getCountdownStatus} from '../../../../lib/Domain/countdown';
import type {CountdownInfo} from '../../../../lib/Domain/counter';
import type {Role} from '../../../../lib/Domain/documents';
import {describeSchedule} from '../../../../lib/Helpers/countdownHelper';
import {formatOccurrence} from '../../../../lib/Helpers/dateTimeHelper';
import {shareCalendarFile} from '../../../../lib/Services/countdownService';
import {Card, IconTile, ListRow} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useNow} from '../../../Hooks/useNow';
import {CounterReminderRow} from '../../../Modals/Reminders/CounterReminderRow';
import {PassedEventActions} from './PassedEventActions';

interface Props {
  counter: CountdownInfo;
  role: Role;
}

export function CountdownDetails({counter, role}: Props) {
  const context = useAppContext();
  const navigation = useNavigation();
  const locale = useLocale();
  const nowMs = useNow();
  const {phase, occurrence} = getCountdownStatus(counter, nowMs);

  if (phase === 'passed' && counter.recurrence === null) {
    return role === 'owner' ? <PassedEventActions counter={counter} /> : null;
  }
  return (
    <Card>
      <ListRow
        isStrong
        leading={<IconTile icon={faCalendarDay} colour={counter.colour} />}
        label={formatOccurrence(counter, occurrence, nowMs, locale)}
        subtitle={describeSchedule(counter, occurrence, locale)}
      />
      <CounterReminderRow counterId={counter.id} />
      <ListRow
        label="Add to calendar"
        icon={faCalendarPlus}
        onPress={() => shareCalendarFile(context, counter)}
      />
      <ListRow
        label="Full screen"
        icon={faExpand}
        onPress={() =>
          navigation.navigate('FullScreenCountdown', {counterId: counter.id})
        }
      />
    </Card>
  );
}
