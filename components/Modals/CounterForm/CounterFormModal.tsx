import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'CounterForm'>;

export function CounterFormModal(_props: Props) {
  return null;
}
