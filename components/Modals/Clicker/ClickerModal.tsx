import type {ScreenProps} from '../../../types/navigation';

type Props = ScreenProps<'Clicker'>;

export function ClickerModal(_props: Props) {
  return null;
}
