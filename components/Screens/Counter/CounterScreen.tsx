import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'Counter'>;

export function CounterScreen(_props: Props) {
  return null;
}
