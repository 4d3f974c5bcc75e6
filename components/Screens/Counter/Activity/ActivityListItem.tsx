import type {CounterType} from '../../../../lib/Domain/counter';
import type {ActivityItem} from '../../../../lib/Helpers/activityListHelper';
import {CardSegment} from '../../../Controls';
import {ActivityRow} from './ActivityRow';
import {DayHeading} from './DayHeading';

interface Props {
  item: ActivityItem;
  counterType: CounterType;
}

export function ActivityListItem({item, counterType}: Props) {
  return item.kind === 'heading' ? (
    <DayHeading date={item.date} />
  ) : (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ActivityRow
        entry={item.entry}
        nameTag={item.nameTag}
        counterType={counterType}
      />
    </CardSegment>
  );
}
