import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {Icon, type IconDefinition} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  label: string;
  subtitle?: string;
  value?: string;
  icon?: IconDefinition;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function OptionRow({role = 'radio', isSelected, ...rowProps}: Props) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected && <Icon icon={faCheck} size={16} />}
    />
  );
}
