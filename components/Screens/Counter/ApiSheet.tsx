import type {CounterInfo} from '../../../lib/Domain/counter';

interface Props {
  counter: CounterInfo;
  isVisible: boolean;
  onClose(): void;
}

export function ApiSheet(_props: Props) {
  return null;
}
