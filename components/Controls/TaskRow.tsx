import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../styles';
import type {IconDefinition} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  icon: IconDefinition;
  label: string;
  isBusy: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

/** A row that starts a request, and shows a spinner in place of a second press. */
export function TaskRow({isBusy, ...rowProps}: Props) {
  const {colours} = useTheme();
  return (
    <ListRow
      {...rowProps}
      isDisabled={isBusy}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={colours.primary} />
      }
    />
  );
}
