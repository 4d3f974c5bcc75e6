import {Card} from './Card';
import type {IconDefinition} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconDefinition;
  subtitle?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onPress(): void;
}

interface Props {
  isVisible: boolean;
  title: string;
  /** False entries are skipped, for `condition && item`. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** Lists actions, with the destructive ones in a card of their own. */
export function MenuSheet({items, ...sheetProps}: Props) {
  const visibleItems = items.filter(item => item !== false);
  const itemGroups = [
    visibleItems.filter(item => !item.isDestructive),
    visibleItems.filter(item => item.isDestructive),
  ].filter(group => group.length > 0);
  return (
    <Sheet {...sheetProps}>
      {itemGroups.map((group, index) => (
        <Card key={index}>
          {group.map(item => (
            <ListRow
              key={item.label}
              {...item}
              hasChevron={false}
              onPress={() => {
                sheetProps.onClose();
                item.onPress();
              }}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
