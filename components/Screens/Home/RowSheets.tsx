import {moveCounterToGroup} from '../../../lib/Services/groupService';
import type {CounterEntry} from '../../../lib/Stores/counterStore';
import {MenuSheet} from '../../Controls';
import {useAppContext} from '../../Hooks/useAppContext';
import {GroupPickerSheet} from '../../Modals/Groups/GroupPickerSheet';
import {useRowActions} from './useRowActions';

export interface RowSheet {
  kind: 'menu' | 'group';
  counterId: string;
}

interface Props {
  sheet: RowSheet | null;
  entries: CounterEntry[];
  onChange(sheet: RowSheet | null): void;
}

/** The sheets that rows open. They live outside the list, which unmounts rows that scroll away. */
export function RowSheets({sheet, entries, onChange}: Props) {
  const context = useAppContext();
  const listRowActions = useRowActions();
  const entry =
    sheet && entries.find(({counter}) => counter.id === sheet.counterId);
  if (!sheet || !entry) {
    return null;
  }
  const {counterId} = sheet;
  return sheet.kind === 'menu' ? (
    <MenuSheet
      isVisible
      title={entry.counter.name}
      items={listRowActions(entry, () => onChange({kind: 'group', counterId}))}
      onClose={() => onChange(null)}
    />
  ) : (
    <GroupPickerSheet
      isVisible
      groupId={entry.membership.groupId}
      onSelect={groupId => moveCounterToGroup(context, counterId, groupId)}
      onClose={() => onChange(null)}
    />
  );
}
