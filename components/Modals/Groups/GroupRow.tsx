import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {faArrowUp} from '@fortawesome/free-solid-svg-icons/faArrowUp';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {StyleSheet, View} from 'react-native';
import type {Group} from '../../../lib/Domain/documents';
import {formatCount} from '../../../lib/Helpers/numberHelper';
import {moveGroup} from '../../../lib/Services/groupService';
import {IconButton, ListRow} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  group: Group;
  index: number;
  groupCount: number;
  counterCount: number;
  onOpenMenu(): void;
}

const ARROW_SIZE = 34;

export function GroupRow({
  group,
  index,
  groupCount,
  counterCount,
  onOpenMenu,
}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  return (
    <ListRow
      label={group.name}
      subtitle={formatCount(counterCount, 'counter', locale)}
      isStrong
      trailing={
        <View style={styles.buttons}>
          {groupCount > 1 && (
            <>
              <IconButton
                icon={faArrowUp}
                label={`Move ${group.name} up`}
                variant="tinted"
                size={ARROW_SIZE}
                isDisabled={index === 0}
                onPress={() => moveGroup(context, group.id, index - 1)}
              />
              <IconButton
                icon={faArrowDown}
                label={`Move ${group.name} down`}
                variant="tinted"
                size={ARROW_SIZE}
                isDisabled={index === groupCount - 1}
                onPress={() => moveGroup(context, group.id, index + 1)}
              />
            </>
          )}
          <IconButton
            icon={faEllipsis}
            label={`Options for ${group.name}`}
            variant="muted"
            onPress={onOpenMenu}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', marginHorizontal: -8},
});
